import { canAccessChannel, type Conversation, type Message } from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { RECORD_REMINDER_DELIVERY } from '@server/features/notices/tasks';
import { getParentProjectRef, MEMBERS } from '@server/infrastructure/firestore/collections';
import { readDocument, readDocuments, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { applyConversationEvent } from '../apply-conversation-event';
import { resolveDeliveryFailures } from '../outbox/resolve-delivery-failures';
import { readFirstUnseenAt } from '../read-first-unseen-at';

async function hasInboxAccess(
  { project, transaction }: ProjectTransaction,
  userId: string,
  channelId: string,
): Promise<boolean> {
  const member = await readDocument(getDocumentRef(project.ref, MEMBERS, userId), transaction);
  return member !== null && canAccessChannel(member, channelId);
}

/** Makes the failed ones among `confirmedMessages` count as answers again. It must precede the other writes. */
export async function revertDeliveryFailure(
  { transaction, now }: { transaction: Transaction; now: Date },
  conversationRef: DocumentRef<Conversation>,
  confirmedMessages: Stored<Message>[],
): Promise<void> {
  const failedMessages = confirmedMessages.filter(({ deliveryState }) => deliveryState === 'failed');
  if (failedMessages.length === 0) return;
  const [project, conversation] = await readDocuments(
    [getParentProjectRef(conversationRef), conversationRef],
    transaction,
  );
  if (!project || !conversation) return;
  const context = { transaction, project, now };
  const messageIds = failedMessages.map(({ id }) => id);
  const lastMessage = failedMessages.find(({ id }) => id === conversation.lastMessageId);
  const answeredSequence = Math.max(...failedMessages.map((message) => message.answeredSequence ?? 0));
  const firstUnseenAt = await readFirstUnseenAt(conversation, answeredSequence);

  const userId = lastMessage?.senderUserId;
  if (userId && conversation.status === 'waiting' && (await hasInboxAccess(context, userId, conversation.channelId))) {
    const reply = { userId, messageId: lastMessage.id, lastSeenSequence: answeredSequence, firstUnseenAt };
    applyConversationEvent(context, conversation, { type: 'employee_message', ...reply });
  } else {
    const confirmation = { messageIds, answeredSequence, firstUnseenAt };
    applyConversationEvent(context, conversation, { type: 'reply_confirmed', ...confirmation });
  }
  for (const { remindedAppointmentId: appointmentId } of failedMessages) {
    if (appointmentId) enqueueTask(context, RECORD_REMINDER_DELIVERY, { appointmentId });
  }
  resolveDeliveryFailures(transaction, conversation, messageIds);
}
