import type { Conversation, Message } from '@tafaddal/domain';
import { GrpcStatus, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { ReceiptEvent } from '@server/infrastructure/channels/inbound-event';
import { MESSAGES } from '@server/infrastructure/firestore/collections';
import { hasGrpcStatus } from '@server/infrastructure/firestore/grpc-status';
import { getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { deferEvent } from '../outbox/defer-event';
import { canAdvanceMessage, getRepliesBehindQuery } from './apply-receipt';

/**
 * The common case of a receipt, which names its conversation and confirms a sent message, in one read. Returns false,
 * having changed nothing, in any other case, or if a message changed after it was read.
 */
export async function applyAddressedReceipt(
  conversationRef: DocumentRef<Conversation>,
  event: ReceiptEvent,
  { canDefer }: { canDefer: boolean },
): Promise<boolean> {
  const { messageId, externalId, deliveryState } = event;
  if (deliveryState === 'failed') return false;
  const unseenReplies =
    deliveryState === 'seen' ? (await getRepliesBehindQuery(conversationRef, 'seen').get()).docs : [];
  const match: DocumentSnapshot<Message, Message> =
    unseenReplies.find(({ id }) => id === messageId) ??
    (await getDocumentRef(conversationRef, MESSAGES, messageId).get());
  const message = match.data();
  if (message?.deliveryState === 'queued' && canDefer) {
    return (
      (await deferEvent(conversationRef, event)) || applyAddressedReceipt(conversationRef, event, { canDefer: false })
    );
  }
  if (message?.externalId !== externalId || ['queued', 'failed'].includes(message.deliveryState)) return false;
  if (!canAdvanceMessage(message, deliveryState)) return true;

  const earlierReplies = unseenReplies.filter((snapshot) => {
    const reply = snapshot.data();
    return snapshot !== match && reply.sentAt <= message.sentAt && canAdvanceMessage(reply, deliveryState);
  });
  const batch = conversationRef.firestore.batch();
  for (const { ref, updateTime } of [match, ...earlierReplies]) {
    batch.update(ref, { deliveryState, failureCode: null }, { lastUpdateTime: updateTime });
  }
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (hasGrpcStatus(error, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND)) return false;
    throw error;
  }
}
