import * as z from 'zod';
import type { ChannelAdapter, ChannelCredentials, MessagePart, OutgoingFile } from '../channel-adapter';
import { downloadFile } from '../graph/download-file';
import type { GraphClient } from '../graph/graph-client';
import { ProviderError } from '../provider-error';
import { parseMessengerEntry } from './parse-messenger-entry';

const PERMISSION_ERROR_CODE = 10;
const HUMAN_AGENT_FIELDS = { messaging_type: 'MESSAGE_TAG', tag: 'HUMAN_AGENT' };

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
    async sendPart(credentials, { customerExternalId, part, quotedExternalId, isHumanAgent }) {
      const sendFields = isHumanAgent ? HUMAN_AGENT_FIELDS : options.sendFields;
      const message = await createContent(options, credentials, part);
      const replyTo = quotedExternalId && { mid: quotedExternalId };
      const response = await graph
        .request(credentials, {
          path: `${credentials.externalId}/messages`,
          body: { ...sendFields, recipient: { id: customerExternalId }, message, reply_to: replyTo },
          hasFile: part.type === 'media',
          responseSchema: z.object({ message_id: z.string() }),
          isRepeatable: false,
        })
        .catch((error: unknown) => {
          // Instagram refuses an unapproved tag with the code of a missing permission, but the token is valid.
          const isTagRefused =
            isHumanAgent &&
            error instanceof ProviderError &&
            error.providerCode === PERMISSION_ERROR_CODE &&
            error.failureCode === 'token_expired';
          throw isTagRefused ? new ProviderError('window_closed', error.message) : error;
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
