import { createHmac } from 'node:crypto';
import type { MetaAccount, MetaCustomer } from './graph-store';

export const BUSINESS_PHONE_ID = '96265550100';

export type ReceiptStatus = 'sent' | 'delivered' | 'read' | 'failed';

export type WebhookContent =
  | { type: 'text'; text: string }
  /** A message's fields in the provider's own format, such as a sticker or a text with a referral. */
  | { type: 'raw'; fields: object }
  /** The fields of an event that Messenger and Instagram send without a message, such as a lone referral. */
  | { type: 'event'; fields: object }
  | {
      type: 'photo' | 'voice' | 'document';
      mediaId: string;
      mime: string;
      url: string;
      caption?: string;
      fileName?: string;
    }
  | { type: 'location'; latitude: number; longitude: number; name?: string };

export type WebhookEvent = { messageId: string; timestamp: number } & (
  | { type: 'message'; content: WebhookContent }
  | { type: 'echo'; text: string; attachment?: { type: string; url: string }; appId?: number; callbackData?: string }
  | { type: 'edit'; text: string }
  | { type: 'receipt'; status: ReceiptStatus; errorCode?: number; callbackData?: string }
);

export interface SignedWebhook {
  body: string;
  /** The value of the `X-Hub-Signature-256` header. */
  signature: string;
}

export function signWebhookBody(body: string, appSecret: string): SignedWebhook {
  return { body, signature: `sha256=${createHmac('sha256', appSecret).update(body).digest('hex')}` };
}

/** Serializes `payload` with non-ASCII characters as \u escapes, as Meta does, and signs those bytes. */
export function signWebhook(payload: object, appSecret: string): SignedWebhook {
  const body = JSON.stringify(payload).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return signWebhookBody(body, appSecret);
}

function createWhatsAppContent(content: WebhookContent): object {
  switch (content.type) {
    case 'raw':
    case 'event':
      return content.fields;
    case 'text':
      return { type: 'text', text: { body: content.text } };
    case 'photo':
      return { type: 'image', image: { id: content.mediaId, mime_type: content.mime, caption: content.caption } };
    case 'voice':
      return { type: 'audio', audio: { id: content.mediaId, mime_type: content.mime, voice: true } };
    case 'document': {
      const { mediaId, mime, caption, fileName } = content;
      return { type: 'document', document: { id: mediaId, mime_type: mime, caption, filename: fileName } };
    }
    case 'location': {
      const { type, ...location } = content;
      return { type, location };
    }
  }
}

function createWhatsAppValue(customer: MetaCustomer, event: WebhookEvent): object {
  const waId = customer.phone?.replace('+', '');
  const header = { id: event.messageId, timestamp: String(Math.floor(event.timestamp / 1000)) };
  switch (event.type) {
    case 'message':
      return {
        contacts: [{ profile: { name: customer.name ?? undefined }, wa_id: waId, user_id: customer.id }],
        messages: [{ ...header, from: waId, from_user_id: customer.id, ...createWhatsAppContent(event.content) }],
      };
    case 'echo':
      return {
        message_echoes: [{ ...header, to: waId, to_user_id: customer.id, type: 'text', text: { body: event.text } }],
      };
    case 'edit': {
      const edit = { original_message_id: event.messageId, message: { type: 'text', text: { body: event.text } } };
      return { messages: [{ ...header, from: waId, from_user_id: customer.id, type: 'edit', edit }] };
    }
    case 'receipt': {
      const status = {
        ...header,
        status: event.status,
        recipient_id: waId,
        recipient_user_id: customer.id,
        biz_opaque_callback_data: event.callbackData,
        errors: event.errorCode && [{ code: event.errorCode, title: 'Message failed', message: 'Message failed' }],
      };
      return { statuses: [status] };
    }
  }
}

function createMessengerContent(content: WebhookContent): object {
  if ('fields' in content) return content.fields;
  if (content.type === 'text') return { text: content.text };
  if (content.type === 'location') {
    const coordinates = { lat: content.latitude, long: content.longitude };
    return { attachments: [{ type: 'location', payload: { coordinates } }] };
  }
  const type = { photo: 'image', voice: 'audio', document: 'file' }[content.type];
  return { text: content.caption, attachments: [{ type, payload: { url: content.url } }] };
}

function createMessagingEvent(account: MetaAccount, customer: MetaCustomer, event: WebhookEvent): object {
  const { messageId: mid, timestamp } = event;
  const header = { sender: { id: customer.id }, recipient: { id: account.externalId }, timestamp };
  switch (event.type) {
    case 'message':
      if (event.content.type === 'event') return { ...header, ...event.content.fields };
      return { ...header, message: { mid, ...createMessengerContent(event.content) } };
    case 'echo': {
      const { attachment } = event;
      const message = {
        mid,
        is_echo: true,
        text: event.text || undefined,
        attachments: attachment && [{ type: attachment.type, payload: { url: attachment.url } }],
        // An Instagram echo does not say which app sent the message.
        ...(account.kind === 'messenger' && { app_id: event.appId, metadata: event.callbackData }),
      };
      return { sender: header.recipient, recipient: header.sender, timestamp, message };
    }
    case 'edit':
      return { ...header, message_edit: { mid, text: event.text } };
    case 'receipt':
      if (event.status !== 'read') return { ...header, delivery: { mids: [mid], watermark: timestamp } };
      return { ...header, read: account.kind === 'instagram' ? { mid } : { watermark: timestamp } };
  }
}

export function createWhatsAppPayload(account: MetaAccount, field: string, fields: object): object {
  const metadata = { display_phone_number: BUSINESS_PHONE_ID, phone_number_id: account.externalId };
  const value = { messaging_product: 'whatsapp', metadata, ...fields };
  return {
    object: 'whatsapp_business_account',
    entry: [{ id: account.businessAccountId, changes: [{ field, value }] }],
  };
}

export function createWebhookPayload(account: MetaAccount, customer: MetaCustomer, event: WebhookEvent): object {
  if (account.kind !== 'whatsapp') {
    const messaging = [createMessagingEvent(account, customer, event)];
    return {
      object: account.kind === 'messenger' ? 'page' : 'instagram',
      entry: [{ id: account.externalId, time: event.timestamp, messaging }],
    };
  }
  const field = event.type === 'echo' ? 'smb_message_echoes' : 'messages';
  return createWhatsAppPayload(account, field, createWhatsAppValue(customer, event));
}
