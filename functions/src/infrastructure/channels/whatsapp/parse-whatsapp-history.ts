import * as z from 'zod';
import type { ReportIssue, WebhookEntry } from '../channel-adapter';
import { createListSchema, createOptionalSchema, labelSchema, parseList } from '../graph/webhook-fields';
import type { HistoryChunk, HistoryThread, InboundEvent, MessageEvent } from '../inbound-event';
import {
  createContact,
  messageSchema,
  optionalIdSchema,
  parseChangeValues,
  parseMessage,
  type ChangeValue,
  type ParseContext,
} from './parse-whatsapp-entry';

const SHARING_DECLINED_CODE = 2593109;

const threadSchema = z.object({
  id: optionalIdSchema,
  context: createOptionalSchema({ wa_id: optionalIdSchema, user_id: optionalIdSchema }),
  messages: createListSchema(messageSchema),
});

const historySchema = z.object({
  metadata: createOptionalSchema({ progress: z.number().min(0).max(100) }),
  threads: createListSchema(threadSchema),
  errors: createListSchema(z.object({ code: z.number() })),
});

const stateSyncSchema = z.object({
  action: z.string(),
  contact: z.object({ full_name: labelSchema, phone_number: optionalIdSchema, user_id: optionalIdSchema }),
});

function isMessageEvent(event: InboundEvent | undefined): event is MessageEvent {
  return event?.type === 'message' || event?.type === 'echo';
}

function parseThread(context: ParseContext, thread: z.infer<typeof threadSchema>): HistoryThread[] {
  const { user_id: userId, wa_id: phoneId = thread.id } = thread.context ?? {};
  const contact = createContact(context, userId, phoneId);
  if (!contact) return [];
  const participant = { from: phoneId, from_user_id: userId, to: phoneId, to_user_id: userId };
  const events = thread.messages.map((message) => {
    const isFromCustomer = [message.from, message.from_user_id].some((id) => id && (id === phoneId || id === userId));
    return parseMessage(context, { ...message, ...participant }, isFromCustomer ? 'message' : 'echo');
  });
  return [{ contact, messages: events.filter(isMessageEvent) }];
}

function parseChunk(context: ParseContext, value: ChangeValue): HistoryChunk {
  const parseField = <Item>(itemSchema: z.ZodType<Item>, fieldName: string): Item[] =>
    parseList(itemSchema, value[fieldName], fieldName, context.reportIssue);
  const histories = parseField(historySchema, 'history');
  const contacts = parseField(stateSyncSchema, 'state_sync').flatMap(({ action, contact: entry }) => {
    const contact = action === 'add' && createContact(context, entry.user_id, entry.phone_number);
    return contact ? { contact: { ...contact, name: entry.full_name || null }, messages: [] } : [];
  });
  // The content of a recent `media_placeholder` follows in the form of a live message.
  const businessPhoneId = value.metadata.display_phone_number.replace(/\D/g, '');
  const mediaEvents = [
    ...parseField(messageSchema, 'messages')
      .filter(({ from }) => from !== businessPhoneId)
      .map((message) => parseMessage(context, message, 'message')),
    ...parseField(messageSchema, 'message_echoes').map((message) => parseMessage(context, message, 'echo')),
  ];
  return {
    threads: [
      ...contacts,
      ...histories.flatMap(({ threads }) => threads).flatMap((thread) => parseThread(context, thread)),
      ...mediaEvents.filter(isMessageEvent).map((event) => ({ contact: event.contact, messages: [event] })),
    ],
    percent: histories.reduce((percent, { metadata }) => Math.max(percent, metadata?.progress ?? 0), 0),
    isDeclined: histories.some(({ errors }) => errors.some(({ code }) => code === SHARING_DECLINED_CODE)),
  };
}

/** What the WhatsApp Business app shares: its chats and its address book. None of it is a live event. */
export function parseWhatsAppHistory(entry: unknown, receivedAt: Date, reportIssue?: ReportIssue): WebhookEntry[] {
  return parseChangeValues(entry, ['history', 'smb_app_state_sync'], reportIssue).map((value) => ({
    channelExternalId: value.metadata.phone_number_id,
    events: [],
    history: parseChunk({ namesById: new Map(), receivedAt, reportIssue }, value),
  }));
}
