import type { MetaChannelKind } from '@tafaddal/domain';
import * as z from 'zod';
import { GraphError, INVALID_PARAMETER } from './graph-error';
import type { MetaTemplate, SentMessage } from './graph-store';
import { renderTemplate } from './message-templates';

interface SendRequest extends Pick<SentMessage, 'recipient' | 'type' | 'text' | 'mediaId' | 'callbackData'> {
  address: { id: string } | { phone: string };
  /** The address from which Meta fetches the attachment. */
  mediaUrl?: string;
}

const whatsAppSendSchema = z.looseObject({
  messaging_product: z.literal('whatsapp'),
  to: z.string().optional(),
  recipient: z.string().optional(),
  type: z.enum(['text', 'template', 'image', 'video', 'audio', 'document', 'sticker']),
  context: z.object({ message_id: z.string().min(1) }).optional(),
  biz_opaque_callback_data: z.string().max(512).optional(),
});

const whatsAppTextSchema = z.object({ body: z.string().min(1).max(4096) });
const whatsAppMediaSchema = z.object({ id: z.string(), caption: z.string().max(1024).default('') });

const messengerSendSchema = z.object({
  recipient: z.object({ id: z.string() }),
  reply_to: z.object({ mid: z.string().min(1) }).optional(),
  message: z
    .object({
      text: z.string().min(1).max(2000).optional(),
      attachment: z
        .object({
          type: z.string(),
          payload: z.object({ attachment_id: z.string().optional(), url: z.url().optional() }),
        })
        .optional(),
      metadata: z.string().max(1000).optional(),
    })
    .refine(({ text, attachment }) => !text !== !attachment, 'Exactly one of text and attachment is required'),
});

const whatsAppReadSchema = z
  .object({ messaging_product: z.literal('whatsapp'), status: z.literal('read'), message_id: z.string() })
  .transform((request) => request.message_id);
// Meta refuses a sender action that has any other field.
const messengerReadSchema = z
  .strictObject({ recipient: z.object({ id: z.string() }), sender_action: z.literal('mark_seen') })
  .transform((request) => request.recipient.id);

const INSTAGRAM_MAX_TEXT_BYTES = 1000;

function parseWhatsAppContent(
  type: string,
  content: unknown,
  templates: MetaTemplate[],
): Pick<SendRequest, 'text' | 'mediaId'> {
  if (type === 'text') return { text: whatsAppTextSchema.parse(content).body, mediaId: null };
  if (type === 'template') return { ...renderTemplate(templates, content), mediaId: null };
  const { id, caption } = whatsAppMediaSchema.parse(content);
  if (type === 'audio' && caption) throw new GraphError(INVALID_PARAMETER, 'Unexpected key caption on audio');
  return { text: caption, mediaId: id };
}

function parseWhatsAppRequest(body: unknown, templates: MetaTemplate[]): SendRequest {
  const request = whatsAppSendSchema.parse(body);
  const recipient = request.to ?? request.recipient;
  if (!recipient) throw new GraphError(INVALID_PARAMETER, 'One of to and recipient is required');
  return {
    ...parseWhatsAppContent(request.type, request[request.type], templates),
    recipient,
    address: request.to ? { phone: request.to.replace(/^\+?/, '+') } : { id: recipient },
    type: request.type,
    callbackData: request.biz_opaque_callback_data,
  };
}

/** Throws the error that Meta gives for an invalid request. */
export function parseSendRequest(kind: MetaChannelKind, body: unknown, templates: MetaTemplate[]): SendRequest {
  if (kind === 'whatsapp') return parseWhatsAppRequest(body, templates);
  const { recipient, message, reply_to: replyTo } = messengerSendSchema.parse(body);
  if (kind === 'instagram' && replyTo) throw new GraphError(INVALID_PARAMETER, 'Instagram Login has no reply_to');
  const text = message.text ?? '';
  if (kind === 'instagram' && Buffer.byteLength(text) > INSTAGRAM_MAX_TEXT_BYTES) {
    throw new GraphError(INVALID_PARAMETER, `message.text exceeds ${INSTAGRAM_MAX_TEXT_BYTES} bytes`);
  }
  return {
    recipient: recipient.id,
    address: recipient,
    type: message.attachment?.type ?? 'text',
    text,
    mediaId: message.attachment?.payload.attachment_id ?? null,
    mediaUrl: message.attachment?.payload.url,
    callbackData: message.metadata,
  };
}

/** The message id (WhatsApp) or customer id that `body` marks as read. Undefined for any other request. */
export function parseReadRequest(kind: MetaChannelKind, body: unknown): string | undefined {
  return (kind === 'whatsapp' ? whatsAppReadSchema : messengerReadSchema).safeParse(body).data;
}
