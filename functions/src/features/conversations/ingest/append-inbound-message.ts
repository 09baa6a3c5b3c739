import { createMessage, HOUR_MS, type Conversation, type ConversationEvent } from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { isEqual } from 'date-fns/isEqual';
import { startOfSecond } from 'date-fns/startOfSecond';
import { enqueueAttachmentDownloads } from '@server/features/attachments/message-attachments';
import { enqueueLinkPreview } from '@server/features/link-previews/tasks';
import type { MessageEvent } from '@server/infrastructure/channels/inbound-event';
import { MESSAGES } from '@server/infrastructure/firestore/collections';
import type { Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { createHashedId } from '@server/infrastructure/hash';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import type { Settings } from '@server/infrastructure/settings';
import { applyConversationEvent } from '../apply-conversation-event';
import { getLastMessageFields } from '../last-message-fields';

const MAX_CLOCK_SKEW_MS = HOUR_MS;

type IngestContext = ProjectTransaction & { settings: Settings; customerMessageEvent: ConversationEvent };

/** Derived from the provider's id, so that a repeated webhook stores nothing twice. */
export function getInboundMessageId({ externalId }: MessageEvent): string {
  return createHashedId(externalId);
}

function getSentAt({ lastMessageAt }: Conversation, occurredAt: Date, now: Date): Date {
  if (occurredAt > addMilliseconds(now, MAX_CLOCK_SKEW_MS)) return now;
  // WhatsApp's timestamps are whole seconds, so within one second the order of arrival decides.
  return isEqual(occurredAt, startOfSecond(lastMessageAt)) ? addMilliseconds(lastMessageAt, 1) : occurredAt;
}

/** Stores a customer's message or a reply from the provider's own app, and returns the updated conversation. */
export function appendInboundMessage(
  context: IngestContext,
  conversation: Stored<Conversation>,
  event: MessageEvent,
): Stored<Conversation> {
  const { externalId, contact } = event;
  const { media = [], ...content } = event.content;
  const { id: conversationId, channelId, lastMessageAt, lastCustomerMessageAt } = conversation;
  const messageId = getInboundMessageId(event);
  const sentAt = getSentAt(conversation, event.occurredAt, context.now);
  const message = createMessage({
    ...content,
    ...(event.type === 'message'
      ? { sender: 'customer', deliveryState: 'delivered', inboundSequence: conversation.inboundSequence + 1 }
      : { sender: 'employee', deliveryState: 'sent' }),
    conversationId,
    sentAt,
    externalId,
    externalIds: [externalId],
    attachments: enqueueAttachmentDownloads(context, { channelId, conversationId, messageId }, media),
  });
  context.transaction.create(getDocumentRef(conversation.ref, MESSAGES, messageId), message);
  if (!message.linkPreview) enqueueLinkPreview(context, { ...message, messageId });

  const isBeforeLastCustomerMessage = lastCustomerMessageAt !== null && sentAt < lastCustomerMessageAt;
  const changes: Partial<Conversation> = sentAt < lastMessageAt ? {} : getLastMessageFields(messageId, message);
  const applyEvent = (conversationEvent: ConversationEvent): Stored<Conversation> =>
    applyConversationEvent(context, conversation, conversationEvent, changes);

  if (event.type === 'message') {
    if (!isBeforeLastCustomerMessage) {
      changes.lastCustomerMessageAt = sentAt;
      changes.customerExternalId = contact.externalId;
    }
    return applyEvent(context.customerMessageEvent);
  }
  if (!isBeforeLastCustomerMessage) return applyEvent({ type: 'employee_message', userId: null });
  // A delayed echo stops the assistant, but does not answer what the customer wrote after it.
  return conversation.status === 'bot' ? applyEvent({ type: 'handover', reason: 'needs_person' }) : conversation;
}
