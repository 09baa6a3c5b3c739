import { createHash } from 'node:crypto';
import * as z from 'zod';
import type { ChannelAdapter, ChannelCredentials, MessagePart } from '../channel-adapter';
import { downloadFile } from '../graph/download-file';
import { createUploadForm, type GraphClient } from '../graph/graph-client';
import { catchRefusal, ProviderError } from '../provider-error';
import { formatCallbackData } from './callback-data';
import { parseAccountUpdates } from './parse-account-updates';
import { parseWhatsAppEntry } from './parse-whatsapp-entry';
import { parseWhatsAppHistory } from './parse-whatsapp-history';
import { syncWhatsAppTemplates } from './sync-whatsapp-templates';
import { connectWhatsAppNumber, listWhatsAppTemplates } from './whatsapp-account';
import { createWhatsAppNumberMethods } from './whatsapp-number';

const createdObjectSchema = z.object({ id: z.string() });

async function createContent(graph: GraphClient, credentials: ChannelCredentials, part: MessagePart): Promise<object> {
  switch (part.type) {
    case 'text':
      return { type: 'text', text: { body: part.text } };
    case 'media': {
      const { mediaType, file, caption } = part;
      const { id } = await graph.request(credentials, {
        path: `${credentials.externalId}/media`,
        body: await createUploadForm({ messaging_product: 'whatsapp', type: file.mime }, 'file', file),
        hasFile: true,
        responseSchema: createdObjectSchema,
      });
      const filename = mediaType === 'document' && file.fileName ? file.fileName : undefined;
      return { type: mediaType, [mediaType]: { id, caption, filename } };
    }
    case 'template': {
      const { name, language, buttonPayloads = [] } = part.template;
      const parameters = part.template.parameters.map((text) => ({ type: 'text', text }));
      const buttons = buttonPayloads.map((payload, index) => ({
        type: 'button',
        sub_type: 'quick_reply',
        index,
        parameters: [{ type: 'payload', payload }],
      }));
      const components = [...(parameters.length > 0 ? [{ type: 'body', parameters }] : []), ...buttons];
      return { type: 'template', template: { name, language: { code: language }, components } };
    }
  }
}

/** An error page can have status 200. Meta encodes `sha256` as hexadecimal or as base64. */
function assertChecksum(bytes: Buffer, sha256: string): void {
  const digest = createHash('sha256').update(bytes).digest();
  if (digest.equals(Buffer.from(sha256, sha256.length === 2 * digest.length ? 'hex' : 'base64'))) return;
  throw new ProviderError('provider_unavailable', `The downloaded bytes do not match sha256=${sha256}`);
}

export function createWhatsAppAdapter(graph: GraphClient): ChannelAdapter {
  return {
    ...createWhatsAppNumberMethods(graph),
    webhookObject: 'whatsapp_business_account',
    parseAccountUpdates,
    parseWebhookEntry: (...parameters) => [
      ...parseWhatsAppEntry(...parameters),
      ...parseWhatsAppHistory(...parameters),
    ],
    connect: (credentials) => connectWhatsAppNumber(graph, credentials),
    listTemplates: (credentials) => listWhatsAppTemplates(graph, credentials),
    syncTemplates: (credentials, templatesByName) => syncWhatsAppTemplates(graph, credentials, templatesByName),

    async sendPart(credentials, { customerExternalId, part, receiptAddress, quotedExternalId, isAccountConfirmed }) {
      const isPhoneNumber = /^\d+$/.test(customerExternalId);
      const { messages } = await graph.request(credentials, {
        path: `${credentials.externalId}/messages`,
        body: {
          messaging_product: 'whatsapp',
          ...(isPhoneNumber ? { to: `+${customerExternalId}` } : { recipient: customerExternalId }),
          ...(await createContent(graph, credentials, part)),
          context: quotedExternalId && { message_id: quotedExternalId },
          messaging_account_id: isAccountConfirmed ? credentials.accountId : undefined,
          biz_opaque_callback_data: receiptAddress && formatCallbackData(receiptAddress),
        },
        responseSchema: z.object({ messages: z.tuple([createdObjectSchema]) }),
        isRepeatable: false,
      });
      return messages[0].id;
    },

    async markRead(credentials, { externalId }) {
      await graph.request(credentials, {
        path: `${credentials.externalId}/messages`,
        body: { messaging_product: 'whatsapp', status: 'read', message_id: externalId },
        responseSchema: z.unknown(),
      });
    },

    async downloadMedia(credentials, mediaId) {
      try {
        // The download needs the token, so its URL comes from the Graph API and never from a webhook body.
        const { url, sha256 } = await graph.request(credentials, {
          path: encodeURIComponent(mediaId),
          responseSchema: z.object({ url: z.url(), sha256: z.string().optional() }),
        });
        const download = await downloadFile(graph, url, { authorization: `Bearer ${credentials.accessToken}` });
        if (download.state === 'stored' && sha256) assertChecksum(download.bytes, sha256);
        return download;
      } catch (error) {
        return { state: catchRefusal(error).failureCode === 'token_expired' ? 'token_expired' : 'unavailable' };
      }
    },
  };
}
