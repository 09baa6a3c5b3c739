import {
  CHANNEL_CAPABILITIES,
  getMediaType,
  hasUnansweredMessage,
  OperationError,
  type AiDisclosure,
  type Conversation,
  type DeliveryState,
  type Message,
  type ParsedOperationInput,
} from '@tafaddal/domain';
import { isDeepStrictEqual } from 'node:util';
import { prepareAttachmentClaim } from '@server/features/attachments/message-attachments';
import { CHANNELS, CONVERSATIONS, MESSAGES } from '@server/infrastructure/firestore/collections';
import { readDocument, readDocuments, requireDocument, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { MemberTransaction } from '@server/infrastructure/operations/context';
import type { Settings } from '@server/infrastructure/settings';
import { canStaffReply } from '@server/shared/can-staff-reply';
import { assertConversationAccess } from '@server/shared/require-conversation';
import type { QueuedConversation } from './outbox/claim-message';
import { getOutboxRef } from './outbox/outbox';
import { queueOutgoingMessage } from './outbox/queue-outgoing-message';
import { resolveDeliveryFailures } from './outbox/resolve-delivery-failures';
import { readFirstUnseenAt } from './read-first-unseen-at';
import { readQuote } from './read-quote';

type SendContext = MemberTransaction & { settings: Settings; aiDisclosure: AiDisclosure };
type MessageInput = Omit<ParsedOperationInput<'sendMessage'>, 'projectId'>;
type MessageContent = Pick<
  Message,
  'text' | 'contentType' | 'attachments' | 'template' | 'externalIds' | 'quotedExternalId'
>;

async function createContent(context: SendContext, input: MessageInput): Promise<MessageContent> {
  const { text, template, messageId } = input;
  const { attachments, claimAttachments } = await prepareAttachmentClaim(context, input);
  const [attachment] = attachments;
  if (!text && !attachment && !template) {
    throw new OperationError('message_empty', `messageId=${messageId} has no text, attachmentIds or template`);
  }
  if (template && attachment) {
    throw new OperationError('invalid_input', `template=${template.name} cannot be combined with attachmentIds`);
  }
  claimAttachments();
  const contentType = attachment ? getMediaType(attachment.mime) : 'text';
  return { text, contentType, attachments, ...(template && { template, text: text || template.name }) };
}

/** A retry may omit `attachmentIds` and `template`, which the stored message supplies. */
function hasSameContent(message: Message, input: MessageInput): boolean {
  const storedIds = message.attachments.map(({ id }) => id);
  const { text, attachmentIds = storedIds, template = message.template } = input;
  return (
    (text || (template?.name ?? '')) === message.text &&
    isDeepStrictEqual(new Set(attachmentIds), new Set(storedIds)) &&
    isDeepStrictEqual(template, message.template)
  );
}

/** Keeps the parts that arrived, so that only the failed and the unsent ones are sent. */
function getRetryContent(message: Message): MessageContent {
  const {
    text,
    contentType,
    attachments,
    template,
    quotedExternalId,
    externalId,
    externalIds: acceptedIds = [],
  } = message;
  const deletedAttachment = attachments.find(({ state }) => state === 'deleted');
  if (deletedAttachment) {
    throw new OperationError('attachment_unreadable', `attachmentId=${deletedAttachment.id} was deleted`);
  }
  // A failure receipt under schemaVersion 1 did not record its part.
  const failedIds = message.failedExternalIds ?? (externalId ? acceptedIds : []);
  const externalIds = acceptedIds.map((id) => (id && failedIds.includes(id) ? null : id));
  return {
    text,
    contentType,
    attachments,
    externalIds,
    ...(template && { template }),
    ...(quotedExternalId && { quotedExternalId }),
  };
}

/** An attachment was checked against the channel when it was uploaded. */
async function assertChannelAcceptsContent(
  conversation: Stored<Conversation>,
  { template }: MessageContent,
  now: Date,
): Promise<void> {
  const { channelKind, lastCustomerMessageAt } = conversation;
  const { hasTemplates } = CHANNEL_CAPABILITIES[channelKind];
  if (template && !hasTemplates) {
    throw new OperationError('invalid_input', `template=${template.name} cannot be sent on channelKind=${channelKind}`);
  }
  if (!template && !(await canStaffReply(conversation, now))) {
    throw new OperationError(
      'reply_window_closed',
      `lastCustomerMessageAt=${lastCustomerMessageAt?.toISOString()} is outside the reply window of channelKind=${channelKind}`,
    );
  }
}

/**
 * Queues the caller's message, or queues a failed one again. It reads, so it must precede the transaction's writes.
 * If the result is `queued`, pass its `conversation` to `deliverMessages` after the commit.
 */
export async function queueEmployeeMessage(
  context: SendContext,
  input: MessageInput,
): Promise<{ conversation: QueuedConversation; deliveryState: DeliveryState }> {
  const { project, caller, aiDisclosure, transaction, now } = context;
  const { conversationId, messageId } = input;
  const conversationRef = getDocumentRef(project.ref, CONVERSATIONS, conversationId);
  const [conversation, storedMessage] = await Promise.all([
    requireDocument(conversationRef, transaction),
    readDocument(getDocumentRef(conversationRef, MESSAGES, messageId), transaction),
  ]);
  // The sender learns that the message left even if a colleague took over after the first response was lost.
  const isOwnAcceptedMessage =
    storedMessage?.senderUserId === caller.userId && storedMessage.deliveryState !== 'failed';
  if (!isOwnAcceptedMessage) assertConversationAccess(caller, conversation);
  if (storedMessage && storedMessage.senderUserId === null) {
    throw new OperationError('invalid_input', `messageId=${messageId} identifies a message that no member sent`);
  }
  if (storedMessage && (storedMessage.deliveryState !== 'failed' || input.skipIfStored)) {
    if (!hasSameContent(storedMessage, input)) {
      throw new OperationError('edit_conflict', `messageId=${messageId} identifies a message with other content`);
    }
    return { conversation, deliveryState: storedMessage.deliveryState };
  }

  const { lastSeenSequence = conversation.inboundSequence } = input;
  const channelRef = getDocumentRef(project.ref, CHANNELS, conversation.channelId);
  const [[outbox, channel], firstUnseenAt, quote] = await Promise.all([
    readDocuments([getOutboxRef(conversationRef), channelRef], transaction),
    readFirstUnseenAt(conversation, lastSeenSequence),
    readQuote(conversation, input.quotedMessageId),
  ]);
  const content = storedMessage ? getRetryContent(storedMessage) : await createContent(context, input);
  await assertChannelAcceptsContent(conversation, content, now);
  resolveDeliveryFailures(transaction, conversation, [messageId]);
  const isMarkedRead = conversation.lastSenderUserId !== null && !hasUnansweredMessage(conversation);
  const readSequence = isMarkedRead ? undefined : lastSeenSequence;
  const message = {
    ...quote,
    ...content,
    messageId,
    readSequence,
    sender: 'employee',
    senderUserId: caller.userId,
  } as const;
  const event = { type: 'employee_message', userId: caller.userId, lastSeenSequence, firstUnseenAt } as const;
  const claimContext = { ...context, claimState: { outbox, channel, aiDisclosure } };
  return { conversation: queueOutgoingMessage(claimContext, conversation, message, event), deliveryState: 'queued' };
}
