import * as z from 'zod';
import type { ChannelAdapter, ChannelCredentials, MessagePart, OutgoingFile } from '../channel-adapter';
import { downloadFile } from '../graph/download-file';
import type { GraphClient } from '../graph/graph-client';
import { ProviderError } from '../provider-error';
import { parseMessengerEntry } from './parse-messenger-entry';

interface PlatformOptions {
  /** Added to each send request. */
  sendFields?: object;
  createAttachmentPayload(credentials: ChannelCredentials, file: OutgoingFile, type: string): Promise<object>;
}

async function createContent(
  options: PlatformOptions,
  credentials: ChannelCredentials,
  part: MessagePart,
): Promise<object> {
  if (part.type === 'text') return { text: part.text };
  if (part.type === 'template') throw new ProviderError('rejected', `template=${part.template.name} needs WhatsApp`);
  const type = part.mediaType === 'document' ? 'file' : part.mediaType;
  return { attachment: { type, payload: await options.createAttachmentPayload(credentials, part.file, type) } };
}

/** Meta accepts this only with a token for the account, so it also proves ownership. */
export async function subscribeAccount(
  graph: GraphClient,
  credentials: ChannelCredentials,
  fields: string[],
  query?: Record<string, string>,
): Promise<void> {
  await graph.request(credentials, {
    path: `${credentials.externalId}/subscribed_apps`,
    query,
    body: { subscribed_fields: fields.join(',') },
    responseSchema: z.unknown(),
  });
}

/** The part of an adapter that Messenger and Instagram share. */
export function createMessengerPlatformMethods(
  graph: GraphClient,
  options: PlatformOptions,
): Pick<ChannelAdapter, 'parseWebhookEntry' | 'sendPart' | 'markRead' | 'downloadMedia'> {
  return {
    parseWebhookEntry: parseMessengerEntry,
    downloadMedia: (_credentials, url) => downloadFile(graph, url),
    async sendPart(credentials, { customerExternalId, part, quotedExternalId }) {
      const message = await createContent(options, credentials, part);
      const replyTo = quotedExternalId && { mid: quotedExternalId };
      const response = await graph.request(credentials, {
        path: `${credentials.externalId}/messages`,
        body: { ...options.sendFields, recipient: { id: customerExternalId }, message, reply_to: replyTo },
        hasFile: part.type === 'media',
        responseSchema: z.object({ message_id: z.string() }),
        isRepeatable: false,
      });
      return response.message_id;
    },
    async markRead(credentials, { customerExternalId, isLatest }) {
      // `mark_seen` covers the whole thread, and so also a message that nobody has read.
      if (!isLatest) return;
      await graph.request(credentials, {
        path: `${credentials.externalId}/messages`,
        body: { recipient: { id: customerExternalId }, sender_action: 'mark_seen' },
        responseSchema: z.unknown(),
      });
    },
  };
}
