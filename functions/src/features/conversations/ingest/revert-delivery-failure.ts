import { hasAccess, type Conversation, type Message } from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { getParentProjectRef, MEMBERS } from '@server/infrastructure/firestore/collections';
import { readDocument, readDocuments, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { applyConversationEvent } from '../apply-conversation-event';

/**
 * If the last message is a failed one among `confirmedMessages`, resets `isLastMessageFailed`, and an employee's reply
 * counts as the answer again. It must precede the other writes.
 */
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
  const message = failedMessages.find(({ id }) => id === conversation?.lastMessageId);
  if (!project || !conversation || !message) return;

  const { id: messageId, senderUserId: userId, lastSeenSequence } = message;
  const sender = userId && (await readDocument(getDocumentRef(project.ref, MEMBERS, userId), transaction));
  const { status, assigneeId } = conversation;
  const isUnclaimed = status === 'waiting' || (status === 'assigned' && assigneeId === userId);
  transaction.update(conversationRef, { isLastMessageFailed: false });
  if (sender && hasAccess(sender, 'inbox') && isUnclaimed) {
    const event = { type: 'employee_message', userId, messageId, lastSeenSequence } as const;
    applyConversationEvent({ transaction, project, now }, conversation, event);
  }
}
