import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

const HASHED_ID_LENGTH = 32;

/** A valid document id for any `parts`, such as a provider's id that contains `/`. */
export function createHashedId(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, HASHED_ID_LENGTH);
}

/** An HMAC of `parts`, which cannot be computed or brute-forced without `secret`. */
export function createKeyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex');
}

/** Compares in constant time. */
export function isSameSecret(actual: string, expected: string): boolean {
  const [actualBytes, expectedBytes] = [Buffer.from(actual), Buffer.from(expected)];
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
