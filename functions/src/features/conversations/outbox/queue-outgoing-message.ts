import {
  createAssistantAuthorization,
  createMessage,
  type Conversation,
  type ConversationEvent,
  type Message,
} from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { max } from 'date-fns/max';
import { FieldValue } from 'firebase-admin/firestore';
import { enqueueLinkPreview } from '@server/features/link-previews/tasks';
import { MESSAGES } from '@server/infrastructure/firestore/collections';
import type { Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { applyConversationEvent } from '../apply-conversation-event';
import { getLastMessageChanges } from '../last-message-fields';
import { takeLease, type ClaimState, type QueuedConversation } from './claim-message';
import { getOutboxRef, type OutboxEntry } from './outbox';

type OptionalField = 'senderUserId' | 'contentType' | 'attachments' | 'template' | 'quotedExternalId';
type AssistantField = 'aiRequestId' | 'boldLines' | 'sources' | 'sourceFaqIds' | 'handoverReason';

export interface OutgoingMessage extends Partial<Pick<Message, OptionalField | AssistantField | 'externalIds'>> {
  messageId: string;
  sender: 'assistant' | 'employee';
  text: string;
  readSequence?: OutboxEntry['readSequence'];
  remindedAppointmentId?: string;
}

/**
 * Stores the message as `queued`, applies `event`, and returns the updated conversation. It reads nothing. Pass the
 * result to `deliverMessages` after the commit; if the instance crashes first, `recoverStalledConversations` resumes.
 * With a `claimState` whose outbox is empty, it also takes the lease, which saves the delivery a transaction.
 */
export function queueOutgoingMessage(
  context: ProjectTransaction & { claimState?: ClaimState },
  conversation: Stored<Conversation>,
  { messageId, readSequence, ...fields }: OutgoingMessage,
  event: ConversationEvent,
  otherChanges: Partial<Conversation> = {},
): QueuedConversation {
  const { transaction, project, now, claimState } = context;
  // A provider's clock may be ahead of ours, and a reply must sort after the message that it answers.
  const sentAt = max([now, addMilliseconds(conversation.lastMessageAt, 1)]);
  const message = createMessage({ ...fields, conversationId: conversation.id, sentAt, deliveryState: 'queued' });
  enqueueLinkPreview(context, { ...message, messageId });

  const changes = { ...otherChanges, ...getLastMessageChanges(messageId, message) };
  const isReply = event.type === 'employee_message' || event.type === 'assistant_answer';
  const trackedEvent = isReply ? { ...event, messageId } : event;
  const updatedConversation = applyConversationEvent(context, conversation, trackedEvent, changes);
  const { answeredSequence } = updatedConversation;
  const ref = getDocumentRef(conversation.ref, MESSAGES, messageId);
  transaction.set(ref, { ...message, answeredSequence });
  const entry: OutboxEntry = {
    messageId,
    ...(message.aiRequestId && { aiRequestId: message.aiRequestId }),
    ...(readSequence && { readSequence }),
    authorization: fields.sender === 'assistant' ? createAssistantAuthorization(project, updatedConversation) : null,
  };
  transaction.set(
    getOutboxRef(conversation.ref),
    { channelId: conversation.channelId, entries: FieldValue.arrayUnion(entry) },
    { merge: true },
  );
  if (!claimState || claimState.outbox) return updatedConversation;
  const claim = takeLease(context, claimState, updatedConversation, entry);
  return { ...updatedConversation, claim: { ...claim, message: { ...message, id: messageId, ref } } };
}
