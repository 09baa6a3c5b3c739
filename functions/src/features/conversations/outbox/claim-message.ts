import {
  canDeliverAssistantMessage,
  MINUTE_MS,
  type AiDisclosure,
  type Channel,
  type Conversation,
  type DeliveryFailureCode,
  type Message,
} from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { CHANNELS, getParentProjectRef } from '@server/infrastructure/firestore/collections';
import { readDocuments, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { getOutboxRef, type Outbox, type OutboxEntry } from './outbox';

export const LEASE_DURATION_MS = 2 * MINUTE_MS;

export interface DeliveryClaim extends Pick<OutboxEntry, 'messageId' | 'readSequence'> {
  leaseId: string;
  /** Includes this attempt. */
  attemptCount: number;
  conversation: Stored<Conversation>;
  channel: Stored<Channel> | null;
  /** Set if the claiming transaction also stored it. */
  message?: Stored<Message>;
  /** If set, the message must fail without being sent. */
  refusal: DeliveryFailureCode | null;
}

/** `claim` is set if the transaction that queued a message also took the lease for it. */
export type QueuedConversation = Stored<Conversation> & { claim?: DeliveryClaim };

export type ConversationKey = Pick<QueuedConversation, 'ref' | 'channelId' | 'claim'>;

/** `outbox` and `channel` must have been read by the claiming transaction. */
export interface ClaimState {
  outbox: Stored<Outbox> | null;
  channel: Stored<Channel> | null;
  aiDisclosure: AiDisclosure;
}

/** Takes the lease for `entry`, the oldest queued message, and runs the last consent check. It reads nothing. */
export function takeLease(
  { transaction, project, now }: ProjectTransaction,
  { outbox, channel, aiDisclosure }: ClaimState,
  conversation: Stored<Conversation>,
  { messageId, readSequence, authorization }: OutboxEntry,
): DeliveryClaim {
  const isAuthorized =
    !authorization ||
    (channel &&
      canDeliverAssistantMessage(authorization, { project, channel, conversation }, aiDisclosure.disclosureId));
  let refusal: DeliveryFailureCode | null = isAuthorized ? null : 'assistant_stopped';
  // The holder of an expired lease may have sent the message before it crashed.
  if (outbox?.lease) refusal = 'outcome_unknown';

  const lease = { id: randomUUID(), expiresAt: addMilliseconds(now, LEASE_DURATION_MS) };
  const attemptCount = (outbox?.attemptCount ?? 0) + 1;
  transaction.update(getOutboxRef(conversation.ref), { lease, attemptCount });
  return { leaseId: lease.id, messageId, readSequence, attemptCount, conversation, channel, refusal };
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

    return takeLease({ transaction, project, now }, { outbox, channel, aiDisclosure }, conversation, entry);
  });
}
