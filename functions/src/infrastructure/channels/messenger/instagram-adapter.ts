import { WEBHOOK_FIELDS } from '@tafaddal/domain';
import * as z from 'zod';
import type { ChannelAdapter, ChannelCredentials } from '../channel-adapter';
import { createGraphClient, type GraphClient } from '../graph/graph-client';
import { externalIdSchema, labelSchema } from '../graph/webhook-fields';
import { ProviderError } from '../provider-error';
import { createMessengerPlatformMethods, subscribeAccount } from './messenger-platform';

/** Resolves with the account's username. */
async function verifyTokenOwner(graph: GraphClient, credentials: ChannelCredentials): Promise<string | null> {
  const { externalId } = credentials;
  // `id` is scoped to the app. Webhooks name the account by `user_id`.
  const { user_id: ownerId, username } = await graph.request(credentials, {
    path: 'me',
    query: { fields: 'user_id,username' },
    responseSchema: z.object({ user_id: externalIdSchema.optional(), username: labelSchema }),
  });
  if (ownerId !== externalId) {
    throw new ProviderError('rejected', `accessToken belongs to id=${ownerId}, not to externalId=${externalId}`);
  }
  return username || null;
}

/** A pasted token is from Instagram Login, for `instagramGraph`. Meta's Unified Login issues one for `metaGraph`. */
export function createInstagramAdapter(instagramGraph: GraphClient, metaGraph: GraphClient): ChannelAdapter {
  const graph: GraphClient = {
    origin: instagramGraph.origin,
    request: (credentials, request) =>
      (credentials.isFromLogin ? metaGraph : instagramGraph).request(credentials, request),
  };
  const unversionedGraph = createGraphClient(instagramGraph.origin);
  return {
    ...createMessengerPlatformMethods(graph, {
      // This API has no upload, so Meta fetches the file.
      createAttachmentPayload: async (_credentials, file) => ({ url: file.signedUrl }),
    }),
    webhookObject: 'instagram',

    async connect(credentials) {
      // The token of a login belongs to a system user, and Meta has already listed its accounts.
      const accountName = credentials.isFromLogin ? null : await verifyTokenOwner(graph, credentials);
      await subscribeAccount(graph, credentials, WEBHOOK_FIELDS.instagram);
      return { accountName };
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
      const response = await unversionedGraph.request(credentials, {
        path: 'refresh_access_token',
        query: { grant_type: 'ig_refresh_token', access_token: credentials.accessToken },
        responseSchema: z.object({ access_token: z.string().min(1) }),
      });
      return response.access_token;
    },
  };
}
