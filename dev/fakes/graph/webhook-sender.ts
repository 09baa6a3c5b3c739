import type { MetaChannelKind } from '@tafaddal/domain';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createMessageId, type GraphStore, type MediaFile, type MetaCustomer, type SentMessage } from './graph-store';
import {
  createWebhookPayload,
  type ReceiptStatus,
  type SignedWebhook,
  signWebhook,
  type WebhookContent,
  type WebhookEvent,
} from './webhook-payloads';

/** A string is a text message. Media without `file` uses a sample. */
export type CustomerContent =
  | string
  | { type: keyof typeof SAMPLES; caption?: string; fileName?: string; file?: MediaFile }
  | Extract<WebhookContent, { type: 'location' | 'raw' | 'event' }>;

type CustomerReference = Pick<MetaCustomer, 'id'>;
type CustomerWebhook = SignedWebhook & { messageId: string };

export interface WebhookSender {
  /** Builds the signed webhook without delivering it, so that a test can duplicate, reorder or corrupt it. */
  createCustomerWebhook(customer: CustomerReference, content: CustomerContent, sentAt?: Date): CustomerWebhook;
  sendCustomerMessage(customer: CustomerReference, content: CustomerContent, sentAt?: Date): Promise<CustomerWebhook>;
  editCustomerMessage(customer: CustomerReference, messageId: string, text: string): Promise<void>;
  /** Sends WhatsApp's notice of a new number and user id, and returns the customer who has them. */
  changeCustomerNumber(customer: CustomerReference): Promise<MetaCustomer>;
  /** Sends the read receipts for every unread message of this customer; on Instagram, only for the newest. */
  markRead(customer: CustomerReference): Promise<void>;
  /** Does nothing for a status that the message's channel kind does not report. */
  sendReceipt(message: SentMessage, status: ReceiptStatus, errorCode?: number): Promise<void>;
  /** Echoes a message that was sent through the API. WhatsApp has no such echo. */
  sendEcho(message: SentMessage): Promise<void>;
  /** Echoes a reply that the business typed in the provider's own app, or an automatic one, which looks the same. */
  sendProviderAppReply(customer: CustomerReference, text: string, sentAt?: Date): Promise<void>;
}

const APP_ID = 800000000000001;
const RECEIPT_STATUSES: Record<MetaChannelKind, ReceiptStatus[]> = {
  whatsapp: ['sent', 'delivered', 'read', 'failed'],
  messenger: ['delivered', 'read'],
  instagram: ['read'],
};
const SAMPLES = {
  photo: { mime: 'image/jpeg', fileName: 'photo.jpg' },
  voice: { mime: 'audio/ogg; codecs=opus', fileName: 'voice-note.ogg' },
  document: { mime: 'text/plain', fileName: 'document.txt' },
};

export function readSample(type: keyof typeof SAMPLES): MediaFile {
  const { mime, fileName } = SAMPLES[type];
  return { mime, bytes: readFileSync(path.join(__dirname, 'samples', fileName)) };
}

export function createWebhookSender(
  store: GraphStore,
  getMediaUrl: (mediaId: string) => string,
  deliverWebhook: (webhook: SignedWebhook) => Promise<unknown>,
): WebhookSender {
  function signEvent(accountId: string, customerId: string, event: WebhookEvent): SignedWebhook {
    const account = store.getAccount(accountId);
    return signWebhook(createWebhookPayload(account, store.getCustomer(customerId), event), account.appSecret);
  }

  function resolveContent(accountId: string, content: CustomerContent): WebhookContent {
    if (typeof content === 'string') return { type: 'text', text: content };
    if (content.type === 'location' || 'fields' in content) return content;
    const { type, caption, fileName, file = readSample(type) } = content;
    const mediaId = store.addMedia(accountId, file);
    return { type, caption, fileName, mediaId, mime: file.mime, url: getMediaUrl(mediaId) };
  }

  const sender: WebhookSender = {
    createCustomerWebhook({ id }, customerContent, sentAt) {
      const customer = store.getCustomer(id);
      const messageId = createMessageId(store.getAccount(customer.accountId).kind);
      const timestamp = sentAt?.getTime() ?? store.getTime();
      const content = resolveContent(customer.accountId, customerContent);
      customer.lastMessageAt = Math.max(customer.lastMessageAt ?? 0, timestamp);
      return { ...signEvent(customer.accountId, id, { type: 'message', messageId, timestamp, content }), messageId };
    },
    async sendCustomerMessage(customer, content, sentAt) {
      const webhook = sender.createCustomerWebhook(customer, content, sentAt);
      await deliverWebhook(webhook);
      return webhook;
    },
    async editCustomerMessage({ id }, messageId, text) {
      const event = { type: 'edit', messageId, timestamp: store.getTime(), text } as const;
      await deliverWebhook(signEvent(store.getCustomer(id).accountId, id, event));
    },
    async changeCustomerNumber({ id }) {
      const { accountId, name, lastMessageAt } = store.getCustomer(id);
      const customer = store.createCustomer(store.getAccount(accountId), { name, lastMessageAt });
      const system = {
        type: 'user_changed_number',
        wa_id: customer.phone?.slice(1),
        user_id: customer.id,
        previous_user_id: id,
      };
      await sender.sendCustomerMessage({ id }, { type: 'raw', fields: { type: 'system', system } });
      return customer;
    },
    async markRead({ id }) {
      const unreadMessages = store.sentMessages.filter(({ customerId, isRead }) => customerId === id && !isRead);
      for (const message of unreadMessages) {
        message.isRead = true;
        if (message.kind !== 'instagram' || message === unreadMessages.at(-1)) {
          await sender.sendReceipt(message, 'read');
        }
      }
    },
    async sendReceipt({ id, kind, accountId, customerId, callbackData }, status, errorCode) {
      if (!RECEIPT_STATUSES[kind].includes(status)) return;
      const receipt = { messageId: id, timestamp: store.getTime(), status, errorCode, callbackData };
      await deliverWebhook(signEvent(accountId, customerId, { type: 'receipt', ...receipt }));
    },
    async sendEcho({ id, kind, accountId, customerId, type, text, mediaId, sentAt, callbackData }) {
      if (kind === 'whatsapp') return;
      const attachment = mediaId ? { type, url: getMediaUrl(mediaId) } : undefined;
      const echo = { messageId: id, timestamp: sentAt, text, attachment, appId: APP_ID, callbackData };
      await deliverWebhook(signEvent(accountId, customerId, { type: 'echo', ...echo }));
    },
    async sendProviderAppReply({ id }, text, sentAt) {
      const { kind, externalId } = store.getAccount(store.getCustomer(id).accountId);
      const echo = { messageId: createMessageId(kind), timestamp: sentAt?.getTime() ?? store.getTime(), text };
      await deliverWebhook(signEvent(externalId, id, { type: 'echo', ...echo }));
    },
  };
  return sender;
}
