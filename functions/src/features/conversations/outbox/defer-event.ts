import type { Conversation } from '@tafaddal/domain';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import type { InboundEvent } from '@server/infrastructure/channels/inbound-event';
import { hasGrpcStatus } from '@server/infrastructure/firestore/grpc-status';
import { readDocument } from '@server/infrastructure/firestore/read';
import type { DocumentRef } from '@server/infrastructure/firestore/references';
import { getOutboxRef } from './outbox';

/** Has `event` replayed once the next attempt is recorded. Returns false if the outbox is empty. */
export async function deferEvent(conversationRef: DocumentRef<Conversation>, event: InboundEvent): Promise<boolean> {
  try {
    await getOutboxRef(conversationRef).update({ deferredEvents: FieldValue.arrayUnion(event) });
    return true;
  } catch (error) {
    if (hasGrpcStatus(error, GrpcStatus.NOT_FOUND)) return false;
    throw error;
  }
}

/** Returns true if a send is in flight, in which case `event` is replayed once that send is recorded. */
export async function deferEventDuringSend(
  conversationRef: DocumentRef<Conversation>,
  event: InboundEvent,
): Promise<boolean> {
  const outbox = await readDocument(getOutboxRef(conversationRef));
  return outbox?.lease !== undefined && deferEvent(conversationRef, event);
}
