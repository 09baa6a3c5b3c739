import { SECOND_MS } from '@tafaddal/domain';
import * as z from 'zod';
import type { ReportIssue, WebhookEntry } from '../channel-adapter';
import { classifyReceiptError } from '../graph/classify-graph-error';
import {
  createListSchema,
  createOptionalSchema,
  createTimestampSchema,
  externalIdSchema,
  labelSchema,
  parseList,
} from '../graph/webhook-fields';
import type { ChannelContact, InboundEvent, MessageEvent } from '../inbound-event';
import { parseCallbackData } from './callback-data';
import { parseWhatsAppContent } from './parse-whatsapp-content';

const DELIVERY_STATES = {
  sent: 'sent',
  delivered: 'delivered',
  read: 'seen',
  played: 'seen',
  failed: 'failed',
} as const;

export const optionalIdSchema = externalIdSchema.optional().catch(undefined);
const timestampSchema = createTimestampSchema(SECOND_MS);

const profileSchema = z.object({
  wa_id: optionalIdSchema,
  user_id: optionalIdSchema,
  profile: createOptionalSchema({ name: labelSchema, username: labelSchema }),
});

export const messageSchema = z.looseObject({
  id: externalIdSchema,
  timestamp: timestampSchema,
  from: optionalIdSchema,
  from_user_id: optionalIdSchema,
  to: optionalIdSchema,
  to_user_id: optionalIdSchema,
  reaction: createOptionalSchema({ message_id: externalIdSchema, emoji: labelSchema }),
  edit: createOptionalSchema({ original_message_id: externalIdSchema, message: z.looseObject({}) }),
  revoke: createOptionalSchema({ original_message_id: externalIdSchema }),
  system: createOptionalSchema({
    wa_id: optionalIdSchema,
    user_id: optionalIdSchema,
    previous_user_id: optionalIdSchema,
  }),
});

const statusSchema = z.object({
  id: externalIdSchema,
  status: z.enum(['sent', 'delivered', 'read', 'played', 'failed']),
  timestamp: timestampSchema,
  recipient_id: optionalIdSchema,
  recipient_user_id: optionalIdSchema,
  biz_opaque_callback_data: optionalIdSchema,
  errors: createListSchema(z.object({ code: z.number() })),
});

const valueSchema = z.looseObject({
  metadata: z.object({ phone_number_id: externalIdSchema, display_phone_number: labelSchema }),
  contacts: createListSchema(profileSchema),
});

export type ChangeValue = z.infer<typeof valueSchema>;

const changeSchema = z.looseObject({ field: z.string() });
const entrySchema = z.looseObject({});

export interface ParseContext {
  namesById: Map<string | undefined, string>;
  receivedAt: Date;
  reportIssue?: ReportIssue;
}

function indexNames(profiles: z.infer<typeof profileSchema>[]): ParseContext['namesById'] {
  const namesById: ParseContext['namesById'] = new Map();
  for (const { user_id: userId, wa_id: phoneDigits, profile } of profiles) {
    const name = profile?.name || profile?.username;
    for (const id of [userId, phoneDigits]) if (id && name) namesById.set(id, name);
  }
  return namesById;
}

export function createContact({ namesById }: ParseContext, userId?: string, phoneId?: string): ChannelContact | null {
  const phoneDigits = phoneId?.match(/^\+?(\d{5,15})$/)?.[1];
  const externalId = userId ?? phoneDigits;
  if (!externalId) return null;
  const name = namesById.get(userId) ?? namesById.get(phoneId) ?? null;
  return { externalId, phone: phoneDigits ? `+${phoneDigits}` : null, name };
}

function parseContactChange(
  context: ParseContext,
  { system, from, from_user_id: fromUserId }: z.infer<typeof messageSchema>,
  occurredAt: Date,
): InboundEvent | undefined {
  if (!system?.user_id && !system?.wa_id) return undefined;
  const contact = createContact(context, system.previous_user_id ?? fromUserId, from);
  const newContact = createContact(context, system.user_id, system.wa_id ?? from);
  return contact && newContact ? { type: 'contact_change', contact, newContact, occurredAt } : undefined;
}

function reportMissingField({ reportIssue }: ParseContext, fieldPath: string): undefined {
  reportIssue?.(`${fieldPath}: missing`);
}

export function parseMessage(
  context: ParseContext,
  message: z.infer<typeof messageSchema>,
  type: MessageEvent['type'],
): InboundEvent | undefined {
  const contact =
    type === 'echo'
      ? createContact(context, message.to_user_id, message.to)
      : createContact(context, message.from_user_id, message.from);
  if (message.group_id) return undefined;
  if (!contact) return reportMissingField(context, type === 'echo' ? 'message_echoes.to' : 'messages.from');
  const base = { contact, occurredAt: message.timestamp ?? context.receivedAt };
  const { reaction, edit, revoke } = message;
  switch (message.type) {
    case 'system':
      return type === 'echo' ? undefined : parseContactChange(context, message, base.occurredAt);
    case 'request_welcome':
      return undefined;
    case 'reaction':
      if (type === 'echo') return undefined;
      if (!reaction) return reportMissingField(context, 'messages.reaction');
      return { ...base, type: 'reaction', externalId: reaction.message_id, emoji: reaction.emoji || null };
    case 'edit': {
      if (!edit) return reportMissingField(context, 'messages.edit');
      const { text } = parseWhatsAppContent(edit.message);
      return { ...base, type: 'edit', externalId: edit.original_message_id, text };
    }
    case 'revoke':
      if (!revoke) return reportMissingField(context, 'messages.revoke');
      return { ...base, type: 'deletion', externalId: revoke.original_message_id };
    default:
      return {
        ...base,
        type,
        externalId: message.id,
        content: parseWhatsAppContent(message),
      };
  }
}

function parseStatus(context: ParseContext, status: z.infer<typeof statusSchema>): InboundEvent | undefined {
  const contact = createContact(context, status.recipient_user_id, status.recipient_id);
  if (!contact) return reportMissingField(context, 'statuses.recipient_id');
  const [error] = status.errors;
  return {
    type: 'receipt',
    contact,
    occurredAt: status.timestamp ?? context.receivedAt,
    externalId: status.id,
    deliveryState: DELIVERY_STATES[status.status],
    ...(error && { failureCode: classifyReceiptError(error.code) }),
    ...(status.biz_opaque_callback_data && parseCallbackData(status.biz_opaque_callback_data, contact.externalId)),
  };
}

export function parseChangeValues(entry: unknown, fields: string[], reportIssue?: ReportIssue): ChangeValue[] {
  const values = parseList(entrySchema, [entry], 'entry', reportIssue)
    .flatMap(({ changes }) => parseList(changeSchema, changes, 'changes', reportIssue))
    .filter(({ field }) => fields.includes(field))
    .map(({ value }) => value);
  return parseList(valueSchema, values, 'value', reportIssue);
}

export function parseWhatsAppEntry(entry: unknown, receivedAt: Date, reportIssue?: ReportIssue): WebhookEntry[] {
  return parseChangeValues(entry, ['messages', 'smb_message_echoes'], reportIssue).map((value) => {
    const context = { namesById: indexNames(value.contacts), receivedAt, reportIssue };
    const parseField = <Item>(itemSchema: z.ZodType<Item>, fieldName: string): Item[] =>
      parseList(itemSchema, value[fieldName], fieldName, reportIssue);
    const events = [
      ...parseField(messageSchema, 'messages').map((message) => parseMessage(context, message, 'message')),
      ...parseField(messageSchema, 'message_echoes').map((message) => parseMessage(context, message, 'echo')),
      ...parseField(statusSchema, 'statuses').map((status) => parseStatus(context, status)),
    ];
    return { channelExternalId: value.metadata.phone_number_id, events: events.filter((event) => event !== undefined) };
  });
}
