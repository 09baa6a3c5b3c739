import { getUnresolvedFailureIds, type Conversation } from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Stored } from '@server/infrastructure/firestore/read';

/** `messageIds` no longer mark `conversation`, because they were retried, confirmed or dismissed. */
export function resolveDeliveryFailures(
  transaction: Transaction,
  conversation: Stored<Conversation>,
  messageIds: string[],
): void {
  const unresolvedIds = getUnresolvedFailureIds(conversation);
  const failedMessageIds = unresolvedIds.filter((id) => !messageIds.includes(id));
  if (failedMessageIds.length === unresolvedIds.length) return;
  const isLastMessageFailed = failedMessageIds.includes(conversation.lastMessageId);
  transaction.update(conversation.ref, { failedMessageIds, isLastMessageFailed });
}
