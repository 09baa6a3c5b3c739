import { CODE_LENGTH, CODE_LIFETIME_MIN, DAY_MS, HOUR_MS, LIMITS, OperationError } from '@tafaddal/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { randomInt } from 'node:crypto';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { readDocument } from '@server/infrastructure/firestore/read';
import { defineCollection, getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { createKeyedHash, isSameSecret } from '@server/infrastructure/hash';
import { checkRateLimit } from '@server/infrastructure/rate-limit';

interface StoredCode {
  codeHash: string;
  attemptCount: number;
  expiresAt: Date;
}

const SIGN_IN_CODES = defineCollection<StoredCode>('signInCodes');

/** A code works only for the address and the purpose that it was issued for. */
interface CodeScope {
  email: string;
  purpose: 'sign_in' | `transfer_ownership:${string}`;
}

type CodeContext = Pick<Dependencies, 'db' | 'settings'> & { now: Date; clientIp: string };

function getCodeRef({ db, settings }: CodeContext, { email, purpose }: CodeScope): DocumentRef<StoredCode> {
  return getDocumentRef(db, SIGN_IN_CODES, createKeyedHash(settings.SIGNING_SECRET, purpose, email));
}

function hashCode({ settings }: CodeContext, { email, purpose }: CodeScope, code: string): string {
  return createKeyedHash(settings.SIGNING_SECRET, purpose, email, code);
}

/** Returns a new code, which replaces the previous one of `scope`. */
export async function issueCode(context: CodeContext, scope: CodeScope): Promise<string> {
  const { db, now, clientIp } = context;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const rateLimits = [
    { name: 'codesPerHourPerEmail', subject: scope.email, limit: LIMITS.codesPerHourPerEmail, windowMs: HOUR_MS },
    { name: 'codesPerHourPerIp', subject: clientIp, limit: LIMITS.codesPerHourPerIp, windowMs: HOUR_MS },
  ];
  await db.runTransaction(async (transaction) => {
    const counters = await Promise.all(rateLimits.map((limit) => checkRateLimit({ db, transaction, now }, limit)));
    for (const countUse of counters) countUse();
    transaction.set(getCodeRef(context, scope), {
      codeHash: hashCode(context, scope, code),
      attemptCount: 0,
      expiresAt: addMinutes(now, CODE_LIFETIME_MIN),
    });
  });
  return code;
}

/** Deletes the stored code if `code` matches it, and throws otherwise. */
export async function redeemCode(context: CodeContext, scope: CodeScope, code: string): Promise<void> {
  const { db, now } = context;
  // A wrong attempt must be committed, so its error is thrown outside the transaction.
  const isCorrect = await db.runTransaction(async (transaction) => {
    const stored = await readDocument(getCodeRef(context, scope), transaction);
    if (!stored || stored.expiresAt <= now) {
      throw new OperationError('code_expired', `email=${scope.email} has no unexpired code`);
    }
    if (stored.attemptCount >= LIMITS.attemptsPerCode) {
      throw new OperationError('code_attempts_exceeded', `attemptCount=${stored.attemptCount} reached the limit`);
    }
    const countWrongAttempt = await checkRateLimit(
      { db, transaction, now },
      {
        name: 'wrongCodesPerDayPerEmail',
        subject: scope.email,
        limit: LIMITS.wrongCodesPerDayPerEmail,
        windowMs: DAY_MS,
      },
    );
    if (isSameSecret(hashCode(context, scope, code), stored.codeHash)) {
      transaction.delete(stored.ref);
      return true;
    }
    countWrongAttempt();
    transaction.update(stored.ref, { attemptCount: stored.attemptCount + 1 });
    return false;
  });
  if (!isCorrect) throw new OperationError('code_incorrect', `code does not match for email=${scope.email}`);
}
