import type { Conversation, Message } from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { readDocument, type Stored } from '@server/infrastructure/firestore/read';
import type { DocumentRef } from '@server/infrastructure/firestore/references';

/** Resets `isLastMessageFailed` if the last message is among `confirmedMessages`. It must precede the other writes. */
export async function clearLastMessageFailure(
  transaction: Transaction,
  conversationRef: DocumentRef<Conversation>,
  confirmedMessages: Stored<Message>[],
): Promise<void> {
  const failedIds = confirmedMessages.filter(({ deliveryState }) => deliveryState === 'failed').map(({ id }) => id);
  if (failedIds.length === 0) return;
  const conversation = await readDocument(conversationRef, transaction);
  if (conversation && failedIds.includes(conversation.lastMessageId)) {
    transaction.update(conversationRef, { isLastMessageFailed: false });
  }
}
