import {
  createMessage,
  extendRecentEcho,
  findRetractedEcho,
  HOUR_MS,
  isAutomaticEcho,
  type Conversation,
  type CustomerMessageEvent,
  type Message,
  type WithId,
} from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { isEqual } from 'date-fns/isEqual';
import { max } from 'date-fns/max';
import { startOfSecond } from 'date-fns/startOfSecond';
import { createInboundAttachments } from '@server/features/attachments/message-attachments';
import { isIdentifiedByNumber } from '@server/features/customers/identities';
import { enqueueLinkPreview } from '@server/features/link-previews/tasks';
import type { ChannelContact, MessageEvent } from '@server/infrastructure/channels/inbound-event';
import { MESSAGES } from '@server/infrastructure/firestore/collections';
import type { Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { createHashedId } from '@server/infrastructure/hash';
import type { Settings } from '@server/infrastructure/settings';
import { applyConversationEvent } from '../apply-conversation-event';
import { getLastMessageChanges, getLastMessageFields } from '../last-message-fields';
import { extendOutOfOrderSequences } from './out-of-order-sequences';
import { applyReminderReply, type ReminderContext } from './reminder-replies';

const MAX_CLOCK_SKEW_MS = HOUR_MS;

type IngestContext = ReminderContext & {
  settings: Settings;
  customerMessageEvent: CustomerMessageEvent;
  heldPhone?: string | null;
};

/** Derived from the provider's id, so that a repeated webhook stores nothing twice. */
export function getInboundMessageId({ externalId }: MessageEvent): string {
  return createHashedId(externalId);
}

function getSentAt({ lastMessageAt }: Conversation, occurredAt: Date, now: Date): Date {
  if (occurredAt > addMilliseconds(now, MAX_CLOCK_SKEW_MS)) return now;
  // WhatsApp's timestamps are whole seconds, so within one second the order of arrival decides.
  return isEqual(occurredAt, startOfSecond(lastMessageAt)) ? addMilliseconds(lastMessageAt, 1) : occurredAt;
}

function isBeforeLastCustomerMessage({ lastCustomerMessageAt }: Conversation, { sentAt }: Message): boolean {
  return lastCustomerMessageAt !== null && sentAt < lastCustomerMessageAt;
}

function applyCustomerMessage(
  context: IngestContext,
  conversation: Stored<Conversation>,
  message: WithId<Message>,
  contact: ChannelContact,
): Stored<Conversation> {
  const { sentAt } = message;
  const { lastMessageAt } = conversation;
  const retractedEcho = findRetractedEcho(conversation, sentAt);
  for (const messageId of retractedEcho?.messageIds ?? []) {
    context.transaction.update(getDocumentRef(conversation.ref, MESSAGES, messageId), { isAutomatic: true });
  }
  const isFromHeldPhone = contact.externalId === conversation.customerExternalId && contact.phone === context.heldPhone;
  const changes: Partial<Conversation> = {
    ...((retractedEcho || sentAt >= lastMessageAt) && {
      ...getLastMessageFields(message.id, message),
      recentEcho: null,
    }),
    ...(isBeforeLastCustomerMessage(conversation, message)
      ? { outOfOrderSequences: extendOutOfOrderSequences(conversation) }
      : {
          lastCustomerMessageAt: sentAt,
          senderPhone: isFromHeldPhone ? contact.phone : null,
        }),
    // A user id replaces a number as the reply address, and never the reverse: a number can pass to a stranger.
    ...(isIdentifiedByNumber({ externalId: conversation.customerExternalId, phone: contact.phone }) && {
      customerExternalId: contact.externalId,
    }),
    lastMessageAt: max([sentAt, lastMessageAt]),
    lastInboundExternalId: message.externalId,
  };
  return applyConversationEvent(context, conversation, { ...context.customerMessageEvent, retractedEcho }, changes);
}

/** Opening an ad, or confirming a reminder, asks nothing, so nobody waits for an answer. It replaces the topic. */
function applyPassiveMessage(
  { transaction, now }: IngestContext,
  conversation: Stored<Conversation>,
  message: WithId<Message>,
): Stored<Conversation> {
  const isPreview = conversation.status === 'closed' && message.sentAt >= conversation.lastMessageAt;
  const opensWindow = message.contentType !== 'referral' && !isBeforeLastCustomerMessage(conversation, message);
  const changes = {
    topic: { sourceIds: [], answerHash: null, adHeadline: message.referral?.headline ?? '', answeredAt: now },
    ...(isPreview && getLastMessageFields(message.id, message)),
    ...(opensWindow && { lastCustomerMessageAt: message.sentAt }),
  };
  transaction.update(conversation.ref, changes);
  return { ...conversation, ...changes };
}

/** Goes to `waiting` from any status, without the assistant. */
function applyChangeRequest(
  context: IngestContext,
  conversation: Stored<Conversation>,
  message: WithId<Message>,
  contact: ChannelContact,
): Stored<Conversation> {
  const reason = 'appointment_change';
  const customerMessageEvent = {
    ...context.customerMessageEvent,
    isAssistantActive: false,
    inactiveReason: reason,
  } as const;
  const updatedConversation = applyCustomerMessage(
    { ...context, customerMessageEvent },
    conversation,
    message,
    contact,
  );
  return applyConversationEvent(context, updatedConversation, { type: 'handover', reason });
}

function applyEcho(
  context: IngestContext,
  conversation: Stored<Conversation>,
  message: WithId<Message>,
): Stored<Conversation> {
  const { id: messageId, sentAt } = message;
  const changes = sentAt < conversation.lastMessageAt ? {} : getLastMessageChanges(messageId, message);
  if (message.isAutomatic) return applyConversationEvent(context, conversation, { type: 'automatic_echo' }, changes);
  if (isBeforeLastCustomerMessage(conversation, message)) {
    // A delayed echo stops the assistant, but does not answer what the customer wrote after it.
    if (conversation.status !== 'bot') return conversation;
    return applyConversationEvent(context, conversation, { type: 'handover', reason: 'needs_person' });
  }
  const recentEcho = extendRecentEcho(conversation, messageId, sentAt);
  const event = { type: 'employee_message', userId: null, messageId } as const;
  return applyConversationEvent(context, conversation, event, { ...changes, recentEcho });
}

/** Stores a customer's message or a reply from the provider's own app, and returns the updated conversation. */
export function appendInboundMessage(
  context: IngestContext,
  conversation: Stored<Conversation>,
  event: MessageEvent,
): Stored<Conversation> {
  const { externalId, contact } = event;
  const { media = [], ...content } = event.content;
  const { id: conversationId, channelId } = conversation;
  const messageId = getInboundMessageId(event);
  const sentAt = getSentAt(conversation, event.occurredAt, context.now);
  const reminderReply = event.type === 'message' ? applyReminderReply(context, conversation, content) : null;
  const isPassive = content.contentType === 'referral' || reminderReply === 'settled';
  const inboundSequence = isPassive ? null : conversation.inboundSequence + 1;
  const message = createMessage({
    ...content,
    ...(event.type === 'message'
      ? { sender: 'customer', deliveryState: 'delivered', inboundSequence }
      : {
          sender: 'employee',
          deliveryState: 'sent',
          isAutomatic: event.isAutomatic || isAutomaticEcho(conversation, sentAt),
        }),
    conversationId,
    sentAt,
    externalId,
    externalIds: [externalId],
    attachments: createInboundAttachments(context, { channelId, conversationId, messageId }, media),
  });
  context.transaction.create(getDocumentRef(conversation.ref, MESSAGES, messageId), message);
  if (!message.linkPreview) enqueueLinkPreview(context, { ...message, messageId });

  if (isPassive) return applyPassiveMessage(context, conversation, { ...message, id: messageId });
  if (reminderReply) return applyChangeRequest(context, conversation, { ...message, id: messageId }, contact);
  return event.type === 'message'
    ? applyCustomerMessage(context, conversation, { ...message, id: messageId }, contact)
    : applyEcho(context, conversation, { ...message, id: messageId });
}
