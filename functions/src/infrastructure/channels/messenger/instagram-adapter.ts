import { WEBHOOK_FIELDS } from '@tafaddal/domain';
import * as z from 'zod';
import type { ChannelAdapter } from '../channel-adapter';
import type { GraphClient } from '../graph/graph-client';
import { externalIdSchema, labelSchema } from '../graph/webhook-fields';
import { createMessengerPlatformMethods, subscribeAccount } from './messenger-platform';

/** The Instagram API with Instagram Login. */
export function createInstagramAdapter(graph: GraphClient): ChannelAdapter {
  return {
    ...createMessengerPlatformMethods(graph, {
      // This API has no upload, so Meta fetches the file.
      createAttachmentPayload: async (_credentials, file) => ({ url: file.signedUrl }),
    }),
    webhookObject: 'instagram',

    async connect(credentials) {
      // `id` is scoped to the app. Webhooks name the account by `user_id`.
      const account = await graph.request(credentials, {
        path: 'me',
        query: { fields: 'user_id,username' },
        responseSchema: z.object({ user_id: externalIdSchema.optional(), username: labelSchema }),
      });
      await subscribeAccount(graph, credentials, { tokenOwnerId: account.user_id, fields: WEBHOOK_FIELDS.instagram });
      return { accountName: account.username || null };
    },

    async fetchProfileName(credentials, customerExternalId) {
      const { name, username } = await graph.request(credentials, {
        path: encodeURIComponent(customerExternalId),
        query: { fields: 'name,username' },
        responseSchema: z.object({ name: labelSchema, username: labelSchema }),
      });
      return name || username || null;
    },

    async renewToken(credentials) {
      const response = await graph.request(credentials, {
        path: 'refresh_access_token',
        query: { grant_type: 'ig_refresh_token', access_token: credentials.accessToken },
        responseSchema: z.object({ access_token: z.string().min(1) }),
      });
      return response.access_token;
    },
  };
}
