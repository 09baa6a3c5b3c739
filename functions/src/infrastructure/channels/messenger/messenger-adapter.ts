import { WEBHOOK_FIELDS } from '@tafaddal/domain';
import * as z from 'zod';
import type { ChannelAdapter } from '../channel-adapter';
import { createAppSecretProof, createUploadForm, type GraphClient } from '../graph/graph-client';
import { joinTexts, labelSchema } from '../graph/webhook-fields';
import { catchRefusal, ProviderError } from '../provider-error';
import { createMessengerPlatformMethods, subscribeAccount } from './messenger-platform';

export function createMessengerAdapter(graph: GraphClient): ChannelAdapter {
  return {
    ...createMessengerPlatformMethods(graph, {
      sendFields: { messaging_type: 'RESPONSE' },
      async createAttachmentPayload(credentials, file, type) {
        const message = JSON.stringify({ attachment: { type, payload: { is_reusable: true } } });
        return graph.request(credentials, {
          path: `${credentials.externalId}/message_attachments`,
          body: await createUploadForm({ message }, 'filedata', file),
          hasFile: true,
          responseSchema: z.object({ attachment_id: z.string() }),
        });
      },
    }),
    webhookObject: 'page',

    async connect(credentials) {
      const proof = { appsecret_proof: createAppSecretProof(credentials) };
      await subscribeAccount(graph, credentials, WEBHOOK_FIELDS.messenger, proof);
      // Reading a Page needs `pages_read_engagement`, which messaging does not.
      const page = await graph
        .request(credentials, {
          path: 'me',
          query: { fields: 'name', ...proof },
          responseSchema: z.object({ name: labelSchema }),
        })
        .catch(catchRefusal);
      return { accountName: page instanceof ProviderError ? null : page.name || null };
    },

    async fetchProfileName(credentials, customerExternalId) {
      const profile = await graph.request(credentials, {
        path: encodeURIComponent(customerExternalId),
        query: { fields: 'first_name,last_name' },
        responseSchema: z.object({ first_name: labelSchema, last_name: labelSchema }),
      });
      return joinTexts([profile.first_name, profile.last_name], ' ') || null;
    },
  };
}
