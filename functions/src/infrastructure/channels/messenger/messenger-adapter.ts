import { WEBHOOK_FIELDS } from '@tafaddal/domain';
import * as z from 'zod';
import type { ChannelAdapter } from '../channel-adapter';
import { createAppSecretProof, createUploadForm, type GraphClient } from '../graph/graph-client';
import { externalIdSchema, joinTexts, labelSchema } from '../graph/webhook-fields';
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
      const page = await graph.request(credentials, {
        path: 'me',
        query: { fields: 'id,name', appsecret_proof: createAppSecretProof(credentials) },
        responseSchema: z.object({ id: externalIdSchema.optional(), name: labelSchema }),
      });
      await subscribeAccount(graph, credentials, { tokenOwnerId: page.id, fields: WEBHOOK_FIELDS.messenger });
      return { accountName: page.name || null };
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
