import { RateLimitError, type ErrorReason } from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readDocument, readDocuments } from './firestore/read';
import { defineCollection, getDocumentRef, type DocumentRef } from './firestore/references';
import { createHashedId } from './hash';

interface Counter {
  count: number;
  expiresAt: Date;
}

const RATE_LIMITS = defineCollection<Counter>('rateLimits');

export interface RateLimit {
  name: string;
  /** What is limited, such as an address or a user id. Only its hash is stored. */
  subject: string;
  limit: number;
  windowMs: number;
  reason?: ErrorReason;
}

function getCounterRef(db: Firestore, { name, subject }: Pick<RateLimit, 'name' | 'subject'>): DocumentRef<Counter> {
  return getDocumentRef(db, RATE_LIMITS, createHashedId(name, subject));
}

/**
 * Throws if the limit is reached. Returns the function that counts one use, to be called after the transaction's last
 * read. A window starts at its first use.
 */
export async function checkRateLimit(
  { db, transaction, now }: { db: Firestore; transaction: Transaction; now: Date },
  { name, subject, limit, windowMs, reason = 'rate_limited' }: RateLimit,
): Promise<() => void> {
  const ref = getCounterRef(db, { name, subject });
  const stored = await readDocument(ref, transaction);
  const { count, expiresAt } =
    stored && stored.expiresAt > now ? stored : { count: 0, expiresAt: addMilliseconds(now, windowMs) };
  if (count >= limit) {
    const message = `${name} reached limit=${limit} until ${expiresAt.toISOString()}`;
    throw new RateLimitError(reason, message, expiresAt.getTime() - now.getTime());
  }
  return () => transaction.set(ref, { count: count + 1, expiresAt });
}

/** Reverts one counted use of each of `rateLimits`. */
export function refundRateLimits(db: Firestore, rateLimits: RateLimit[]): Promise<void> {
  const refs = rateLimits.map((rateLimit) => getCounterRef(db, rateLimit));
  return db.runTransaction(async (transaction) => {
    for (const counter of await readDocuments(refs, transaction)) {
      if (counter?.count) transaction.update(counter.ref, { count: counter.count - 1 });
    }
  });
}
