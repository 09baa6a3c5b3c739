import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import type { Settings } from './settings';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export type EncryptionSettings = Pick<Settings, 'ENCRYPTION_SECRET'>;

/** A fault of the deployment and not of the work at hand, which must therefore be kept for a later attempt. */
export class DecryptionError extends Error {}

function deriveKey({ ENCRYPTION_SECRET }: EncryptionSettings, keyId: string): Buffer {
  return Buffer.from(hkdfSync('sha256', ENCRYPTION_SECRET, '', keyId, KEY_BYTES));
}

/** Each `keyId` has its own key, so a ciphertext that is copied to another record does not decrypt there. */
export function encryptText(settings: EncryptionSettings, keyId: string, text: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(settings, keyId), nonce);
  return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString('base64');
}

export function decryptText(settings: EncryptionSettings, keyId: string, ciphertext: string): string {
  const bytes = Buffer.from(ciphertext, 'base64');
  try {
    const nonce = bytes.subarray(0, NONCE_BYTES);
    const decipher = createDecipheriv(ALGORITHM, deriveKey(settings, keyId), nonce, { authTagLength: TAG_BYTES });
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]).toString();
  } catch {
    throw new DecryptionError(`ENCRYPTION_SECRET does not decrypt the stored value of keyId=${keyId}`);
  }
}
