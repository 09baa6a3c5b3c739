import { DAY_MS, MINUTE_MS, SECOND_MS } from '@tafaddal/domain';
import { createMessageId, type GraphStore, type MetaAccount, type MetaCustomer } from './graph-store';
import type { SyncType } from './number-routes';
import { BUSINESS_PHONE_ID, createWhatsAppPayload, signWebhook, type SignedWebhook } from './webhook-payloads';

/** The messages of each contact alternate, starting with the customer's. */
const SAMPLE_CHATS: Record<string, string[]> = {
  'أم يوسف': ['مساء الخير، الطلبية جاهزة؟', 'مساء النور، جاهزة وبانتظارك.'],
  'خالد المصري': ['بتفتحوا يوم الجمعة؟', 'نعم، من الساعة 2 بعد الظهر.', 'يعطيكم العافية'],
  'رنا سعادة': [],
};

interface HistoryMessage {
  text: string;
  sentAt: Date;
  isFromBusiness?: boolean;
  /** Replaces fields of the message, such as its `id` or `type`. */
  fields?: object;
}

export function createContactsWebhook(account: MetaAccount, customers: MetaCustomer[]): SignedWebhook {
  const contacts = customers.map(({ id, name, phone }) => ({
    type: 'contact',
    action: 'add',
    contact: { full_name: name, phone_number: phone?.slice(1), user_id: id },
  }));
  return signWebhook(createWhatsAppPayload(account, 'smb_app_state_sync', { state_sync: contacts }), account.appSecret);
}

export function createHistoryWebhook(
  account: MetaAccount,
  chats: { customer: MetaCustomer; messages: HistoryMessage[] }[],
  progress = 100,
): SignedWebhook {
  const threads = chats.map(({ customer: { id, phone }, messages }) => ({
    id: phone?.slice(1),
    context: { wa_id: phone?.slice(1), user_id: id },
    messages: messages.map(({ text, sentAt, isFromBusiness, fields }) => ({
      ...(isFromBusiness ? { from: BUSINESS_PHONE_ID } : { from: phone?.slice(1), from_user_id: id }),
      id: createMessageId('whatsapp'),
      timestamp: String(Math.floor(sentAt.getTime() / SECOND_MS)),
      type: 'text',
      text: { body: text },
      ...fields,
    })),
  }));
  const history = [{ metadata: { phase: 0, chunk_order: 1, progress }, threads }];
  return signWebhook(createWhatsAppPayload(account, 'history', { history }), account.appSecret);
}

/** What a sample WhatsApp Business app posts after a request for `syncType`: one chunk of history for each chat. */
export function createSyncWebhooks(store: GraphStore, account: MetaAccount, syncType: SyncType): SignedWebhook[] {
  const knownCustomers = [...store.customers.values()].filter(({ accountId }) => accountId === account.externalId);
  const chats = Object.entries(SAMPLE_CHATS).map(([name, texts], chatIndex) => ({
    customer: knownCustomers.find((customer) => customer.name === name) ?? store.createCustomer(account, { name }),
    messages: texts.map((text, index) => ({
      text,
      sentAt: new Date(store.getTime() - (chatIndex + 1) * DAY_MS + index * MINUTE_MS),
      isFromBusiness: index % 2 === 1,
      fields: { id: `wamid.${account.externalId}.${chatIndex}.${index}` },
    })),
  }));
  if (syncType === 'smb_app_state_sync') {
    return [
      createContactsWebhook(
        account,
        chats.map(({ customer }) => customer),
      ),
    ];
  }
  if (store.getAccountState(account).declinesHistory) {
    const history = [{ errors: [{ code: 2593109 }] }];
    return [signWebhook(createWhatsAppPayload(account, 'history', { history }), account.appSecret)];
  }
  return chats.map((chat, index) =>
    createHistoryWebhook(account, [chat], Math.floor((100 * (index + 1)) / chats.length)),
  );
}
