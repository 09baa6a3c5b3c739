import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { MESSAGES } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { LEASE_DURATION_MS, type DeliveryClaim } from './claim-message';
import { getOutboxRef } from './outbox';

/**
 * Stores `externalIds` between two parts, so that no retry after a crash repeats them, and renews the lease. Returns
 * false if the lease has passed to another worker.
 */
export function recordAcceptedParts(
  { db, clock }: Dependencies,
  { leaseId, messageId, conversation }: DeliveryClaim,
  externalIds: (string | null)[],
): Promise<boolean> {
  return db.runTransaction(async (transaction) => {
    const outbox = await readDocument(getOutboxRef(conversation.ref), transaction);
    if (outbox?.lease?.id !== leaseId) return false;
    transaction.update(outbox.ref, { 'lease.expiresAt': addMilliseconds(clock.now(), LEASE_DURATION_MS) });
    transaction.update(getDocumentRef(conversation.ref, MESSAGES, messageId), { externalIds });
    return true;
  });
}
