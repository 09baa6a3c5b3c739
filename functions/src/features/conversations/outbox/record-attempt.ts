import type { DeliveryState } from '@tafaddal/domain';
import { recordAiDelivery } from '@server/infrastructure/ai/record-delivery';
import type { InboundEvent } from '@server/infrastructure/channels/inbound-event';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { getParentProjectRef, MESSAGES } from '@server/infrastructure/firestore/collections';
import { readDocument, readDocuments } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { REPLAY_INBOUND_EVENTS } from '../tasks';
import { applyDeliveryFailure } from './apply-delivery-failure';
import type { AttemptResult } from './attempt-delivery';
import type { DeliveryClaim } from './claim-message';
import { getOutboxRef } from './outbox';

/** Whether `event` only repeats that the provider accepted one of `externalIds`. */
function isAcknowledgement(event: InboundEvent, externalIds: AttemptResult['externalIds'] = []): boolean {
  const isEchoOrSent = event.type === 'echo' || (event.type === 'receipt' && event.deliveryState === 'sent');
  return isEchoOrSent && externalIds.includes(event.externalId);
}

/**
 * Releases the lease and sets the message's `deliveryState`; `queued` keeps it first in the outbox. Returns the number
 * of messages left to deliver, or null if the lease has passed to another worker.
 */
export function recordAttempt(
  { db, clock, aiDisclosure }: Dependencies,
  { leaseId, messageId, attemptCount, channel, conversation: { ref, channelId } }: DeliveryClaim,
  {
    deliveryState,
    failureCode,
    externalIds,
    retryAt,
  }: AttemptResult & { deliveryState: DeliveryState; retryAt?: Date },
): Promise<number | null> {
  const projectRef = getParentProjectRef(ref);
  const messageRef = getDocumentRef(ref, MESSAGES, messageId);
  return db.runTransaction(async (transaction) => {
    const outbox = await readDocument(getOutboxRef(ref), transaction);
    if (outbox?.lease?.id !== leaseId) return null;
    const now = clock.now();

    if (!failureCode) {
      transaction.update(messageRef, { deliveryState, externalIds, externalId: externalIds?.at(-1) });
      recordAiDelivery(transaction, projectRef, outbox.entries[0]?.aiRequestId, 'delivered');
      if (channel?.lastError) transaction.update(channel.ref, { lastError: null });
    } else {
      const [project, conversation, message] = await readDocuments([projectRef, ref, messageRef], transaction);
      if (!project || !conversation || !message) return null;
      if (externalIds) transaction.update(messageRef, { externalIds });
      if (deliveryState === 'failed') {
        applyDeliveryFailure({ transaction, project, now, aiDisclosure }, conversation, message, failureCode);
      }
    }

    const events = outbox.deferredEvents?.filter((event) => !isAcknowledgement(event, externalIds)) ?? [];
    if (events.length > 0) {
      enqueueTask({ transaction, project: { ref: projectRef }, now }, REPLAY_INBOUND_EVENTS, { channelId, events });
    }
    const isQueued = deliveryState === 'queued';
    const entries = isQueued ? outbox.entries : outbox.entries.slice(1);
    const retryState = isQueued && { attemptCount, ...(retryAt && { retryAt }) };
    if (entries.length === 0) transaction.delete(outbox.ref);
    else transaction.set(outbox.ref, { channelId, entries, ...retryState });
    return entries.length;
  });
}
