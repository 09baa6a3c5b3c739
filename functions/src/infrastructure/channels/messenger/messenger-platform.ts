import * as z from 'zod';
import type { ChannelAdapter, ChannelCredentials, MessagePart } from '../channel-adapter';
import { downloadFile } from '../graph/download-file';
import { createUploadForm, type GraphClient } from '../graph/graph-client';
import { ProviderError } from '../provider-error';
import { parseMessengerEntry } from './parse-messenger-entry';

async function createContent(graph: GraphClient, credentials: ChannelCredentials, part: MessagePart): Promise<object> {
  if (part.type === 'text') return { text: part.text };
  if (part.type === 'template') throw new ProviderError('rejected', `template=${part.template.name} needs WhatsApp`);
  const description = JSON.stringify({ attachment: { type: 'image', payload: { is_reusable: true } } });
  const payload = await graph.request(credentials, {
    path: `${credentials.externalId}/message_attachments`,
    body: createUploadForm({ message: description }, 'filedata', part.file),
    responseSchema: z.object({ attachment_id: z.string() }),
  });
  return { attachment: { type: 'image', payload } };
}

/** `tokenOwnerId` comes from `/me`: any token can read a public Page, so reading the Page would prove nothing. */
export async function subscribeAccount(
  graph: GraphClient,
  credentials: ChannelCredentials,
  { tokenOwnerId, fields }: { tokenOwnerId: string | undefined; fields: string[] },
): Promise<void> {
  const { externalId } = credentials;
  if (tokenOwnerId !== externalId) {
    throw new ProviderError('rejected', `accessToken belongs to id=${tokenOwnerId}, not to externalId=${externalId}`);
  }
  await graph.request(credentials, {
    path: `${externalId}/subscribed_apps`,
    body: { subscribed_fields: fields.join(',') },
    responseSchema: z.unknown(),
  });
}

/** The part of an adapter that Messenger and Instagram share. `sendFields` are added to each send request. */
export function createMessengerPlatformMethods(
  graph: GraphClient,
  sendFields: object = {},
): Pick<ChannelAdapter, 'parseWebhookEntry' | 'sendPart' | 'downloadMedia'> {
  return {
    parseWebhookEntry: parseMessengerEntry,
    downloadMedia: (_credentials, url) => downloadFile(graph, url),
    async sendPart(credentials, { customerExternalId, part }) {
      const message = await createContent(graph, credentials, part);
      const response = await graph.request(credentials, {
        path: `${credentials.externalId}/messages`,
        body: { ...sendFields, recipient: { id: customerExternalId }, message },
        responseSchema: z.object({ message_id: z.string() }),
        isRepeatable: false,
      });
      return response.message_id;
    },
  };
}
