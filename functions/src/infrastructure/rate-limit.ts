import { OperationError, type ErrorReason } from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readDocument } from './firestore/read';
import { defineCollection, getDocumentRef } from './firestore/references';
import { createHashedId } from './hash';

const RATE_LIMITS = defineCollection<{ count: number; expiresAt: Date }>('rateLimits');

interface RateLimit {
  name: string;
  /** What is limited, such as an address or a user id. Only its hash is stored. */
  subject: string;
  limit: number;
  windowMs: number;
  reason?: ErrorReason;
}

/**
 * Throws if the limit is reached. Returns the function that counts one use, to be called after the transaction's last
 * read. A window starts at its first use.
 */
export async function checkRateLimit(
  { db, transaction, now }: { db: Firestore; transaction: Transaction; now: Date },
  { name, subject, limit, windowMs, reason = 'rate_limited' }: RateLimit,
): Promise<() => void> {
  const ref = getDocumentRef(db, RATE_LIMITS, createHashedId(name, subject));
  const stored = await readDocument(ref, transaction);
  const { count, expiresAt } =
    stored && stored.expiresAt > now ? stored : { count: 0, expiresAt: addMilliseconds(now, windowMs) };
  if (count >= limit) {
    throw new OperationError(reason, `${name} reached limit=${limit} until ${expiresAt.toISOString()}`);
  }
  return () => transaction.set(ref, { count: count + 1, expiresAt });
}
