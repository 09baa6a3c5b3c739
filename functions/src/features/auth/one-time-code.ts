import { CODE_LENGTH, CODE_LIFETIME_MIN, LIMITS, OperationError } from '@tafaddal/domain';
import { addMinutes } from 'date-fns/addMinutes';
import type { Transaction } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { readDocument, type Stored } from '@server/infrastructure/firestore/read';
import { defineCollection, getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { createKeyedHash, isSameSecret } from '@server/infrastructure/hash';
import { UnacknowledgedMailError } from '@server/infrastructure/mail/mailer';
import { checkRateLimit, refundRateLimits, type RateLimit } from '@server/infrastructure/rate-limit';
import { getEmailRateLimits, getIpRateLimits } from './code-rate-limits';
import type { SignInClient } from './sign-in-client';

interface HashedCode {
  codeHash: string;
  expiresAt: Date;
}

interface StoredCode extends HashedCode {
  attemptCount: number;
  /** By client hash, for the clients that did not request the code. */
  otherAttemptCounts?: Record<string, number>;
  /** Also valid, because the mail with this code was not acknowledged and may never arrive. */
  previousCode?: HashedCode;
}

interface LatestCode {
  codeId: string;
  expiresAt: Date;
}

const SIGN_IN_CODES = defineCollection<StoredCode>('signInCodes');
/** Lets a new device redeem its code after its IP address has changed. A known device's code is never listed here. */
const LATEST_CODES = defineCollection<LatestCode>('latestSignInCodes');

const SIGNED_IN_CLIENT: SignInClient = { hash: 'signed_in', kind: 'known_device' };

/** A code works only for the address and the purpose that it was issued for. */
interface CodeScope {
  email: string;
  purpose: 'sign_in' | `transfer_ownership:${string}`;
  /** Omitted for a signed-in caller. */
  client?: SignInClient;
}

type CodeContext = Pick<Dependencies, 'db' | 'settings'> & { now: Date; clientIp: string };

function hashInScope({ settings }: CodeContext, { email, purpose }: CodeScope, ...parts: string[]): string {
  return createKeyedHash(settings.SIGNING_SECRET, purpose, email, ...parts);
}

function getCodeRef(context: CodeContext, scope: CodeScope, client: SignInClient): DocumentRef<StoredCode> {
  return getDocumentRef(context.db, SIGN_IN_CODES, hashInScope(context, scope, 'client', client.hash));
}

function getLatestCodeRef(context: CodeContext, scope: CodeScope): DocumentRef<LatestCode> {
  return getDocumentRef(context.db, LATEST_CODES, hashInScope(context, scope));
}

async function readLatestCode(
  context: CodeContext,
  scope: CodeScope,
  transaction: Transaction,
): Promise<Stored<StoredCode> | null> {
  const latestRef = getLatestCodeRef(context, scope);
  // Release 1 stored its code under the scope's hash.
  const codeId = (await readDocument(latestRef, transaction))?.codeId ?? latestRef.id;
  return readDocument(getDocumentRef(context.db, SIGN_IN_CODES, codeId), transaction);
}

async function checkRateLimits(
  { db, now }: CodeContext,
  rateLimits: RateLimit[],
  transaction: Transaction,
): Promise<() => void> {
  const counters = await Promise.all(rateLimits.map((limit) => checkRateLimit({ db, transaction, now }, limit)));
  return () => counters.forEach((countUse) => countUse());
}

/**
 * Passes a new code to `deliver`, and then replaces the client's previous one. If `deliver` rejects, the previous code
 * stays valid and no limit is charged. If the mail is unacknowledged, both codes are valid.
 */
export async function issueCode(
  context: CodeContext,
  scope: CodeScope,
  deliver: (code: string) => Promise<void>,
): Promise<void> {
  const { db, now, clientIp } = context;
  const { email, client = SIGNED_IN_CLIENT } = scope;
  const rateLimits = [...getEmailRateLimits('codesPerHour', email, client), ...getIpRateLimits(clientIp, client)];
  // Counted before the delivery, so that parallel requests cannot exceed a limit.
  await db.runTransaction(async (transaction) => {
    const countUse = await checkRateLimits(context, rateLimits, transaction);
    countUse();
  });

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const ref = getCodeRef(context, scope, client);
  const expiresAt = addMinutes(now, CODE_LIFETIME_MIN);
  const storedCode: StoredCode = { codeHash: hashInScope(context, scope, code), attemptCount: 0, expiresAt };
  try {
    await deliver(code);
  } catch (error) {
    if (!(error instanceof UnacknowledgedMailError)) {
      await refundRateLimits(db, rateLimits);
      throw error;
    }
    const previous = await readDocument(ref);
    if (previous && previous.attemptCount < LIMITS.attemptsPerCode) {
      storedCode.previousCode = { codeHash: previous.codeHash, expiresAt: previous.expiresAt };
    }
  }

  const batch = db.batch().set(ref, storedCode);
  if (client.kind !== 'known_device') batch.set(getLatestCodeRef(context, scope), { codeId: ref.id, expiresAt });
  await batch.commit();
}

/** Deletes the stored code if `code` matches it, and throws otherwise. */
export async function redeemCode(context: CodeContext, scope: CodeScope, code: string): Promise<void> {
  const { email, client = SIGNED_IN_CLIENT } = scope;
  const rateLimits = getEmailRateLimits('wrongCodesPerDay', email, client);
  // A wrong attempt must be committed, so its error is thrown outside the transaction.
  const isCorrect = await context.db.runTransaction(async (transaction) => {
    const countWrongAttempt = await checkRateLimits(context, rateLimits, transaction);
    const ownCode = await readDocument(getCodeRef(context, scope, client), transaction);
    const isRequester = ownCode !== null && ownCode.expiresAt > context.now;
    const stored = isRequester ? ownCode : await readLatestCode(context, scope, transaction);
    if (!stored || stored.expiresAt <= context.now) {
      throw new OperationError('code_expired', `email=${email} has no unexpired code`);
    }
    const { attemptCount, otherAttemptCounts = {} } = stored;
    const clientAttemptCount = otherAttemptCounts[client.hash] ?? 0;
    if (attemptCount >= LIMITS.attemptsPerCode || clientAttemptCount >= LIMITS.attemptsPerCodePerOtherClient) {
      throw new OperationError('code_attempts_exceeded', `attemptCount=${attemptCount} reached the client's limit`);
    }
    const codeHash = hashInScope(context, scope, code);
    const validCodes = [stored, stored.previousCode ?? stored].filter(({ expiresAt }) => expiresAt > context.now);
    if (validCodes.some((validCode) => isSameSecret(codeHash, validCode.codeHash))) {
      transaction.delete(stored.ref);
      return true;
    }
    countWrongAttempt();
    if (!isRequester) otherAttemptCounts[client.hash] = clientAttemptCount + 1;
    transaction.update(stored.ref, { attemptCount: attemptCount + 1, otherAttemptCounts });
    return false;
  });
  if (!isCorrect) throw new OperationError('code_incorrect', `code does not match for email=${email}`);
}
