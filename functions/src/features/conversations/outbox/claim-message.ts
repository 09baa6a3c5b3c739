import {
  canDeliverAssistantMessage,
  MINUTE_MS,
  type Channel,
  type Conversation,
  type DeliveryFailureCode,
} from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { CHANNELS, getParentProjectRef } from '@server/infrastructure/firestore/collections';
import { readDocuments, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { getOutboxRef, type OutboxEntry } from './outbox';

export const LEASE_DURATION_MS = 2 * MINUTE_MS;

export type ConversationKey = Pick<Stored<Conversation>, 'ref' | 'channelId'>;

export interface DeliveryClaim extends Pick<OutboxEntry, 'messageId' | 'readSequence'> {
  leaseId: string;
  /** Includes this attempt. */
  attemptCount: number;
  conversation: Stored<Conversation>;
  channel: Stored<Channel> | null;
  /** If set, the message must fail without being sent. */
  refusal: DeliveryFailureCode | null;
}

/** Takes the lease for the oldest queued message. Returns null if none is due, or if another worker holds it. */
export function claimMessage(
  { db, clock, aiDisclosure }: Dependencies,
  { ref, channelId }: ConversationKey,
): Promise<DeliveryClaim | null> {
  const projectRef = getParentProjectRef(ref);
  return db.runTransaction(async (transaction) => {
    const [outbox, project, channel, conversation] = await readDocuments(
      [getOutboxRef(ref), projectRef, getDocumentRef(projectRef, CHANNELS, channelId), ref],
      transaction,
    );
    const entry = outbox?.entries[0];
    const now = clock.now();
    if (!entry || !project || !conversation || (outbox.lease && outbox.lease.expiresAt > now)) return null;
    if (outbox.retryAt && outbox.retryAt > now) return null;

    const { messageId, readSequence, authorization } = entry;
    const isAuthorized =
      !authorization ||
      (channel &&
        canDeliverAssistantMessage(authorization, { project, channel, conversation }, aiDisclosure.disclosureId));
    let refusal: DeliveryFailureCode | null = isAuthorized ? null : 'assistant_stopped';
    // The holder of an expired lease may have sent the message before it crashed.
    if (outbox.lease) refusal = 'outcome_unknown';

    const lease = { id: randomUUID(), expiresAt: addMilliseconds(now, LEASE_DURATION_MS) };
    const attemptCount = (outbox.attemptCount ?? 0) + 1;
    transaction.update(outbox.ref, { lease, attemptCount });
    return { leaseId: lease.id, messageId, readSequence, attemptCount, conversation, channel, refusal };
  });
}
