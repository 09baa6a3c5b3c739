import type { Conversation } from '@tafaddal/domain';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import type { InboundEvent } from '@server/infrastructure/channels/inbound-event';
import { hasGrpcStatus } from '@server/infrastructure/firestore/grpc-status';
import { readDocument } from '@server/infrastructure/firestore/read';
import type { DocumentRef } from '@server/infrastructure/firestore/references';
import { getOutboxRef } from './outbox';

/** Returns true if a send is in flight, in which case `event` is replayed once that send is recorded. */
export async function deferEventDuringSend(
  conversationRef: DocumentRef<Conversation>,
  event: InboundEvent,
): Promise<boolean> {
  const outbox = await readDocument(getOutboxRef(conversationRef));
  if (!outbox?.lease) return false;
  try {
    await outbox.ref.update({ deferredEvents: FieldValue.arrayUnion(event) });
    return true;
  } catch (error) {
    // The send was recorded in the meantime, which deleted the outbox.
    if (hasGrpcStatus(error, GrpcStatus.NOT_FOUND)) return false;
    throw error;
  }
}
