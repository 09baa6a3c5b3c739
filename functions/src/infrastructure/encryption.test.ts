import { expect, it } from 'vitest';
import { DecryptionError, decryptText, encryptText } from './encryption';

const SETTINGS = { ENCRYPTION_SECRET: '0123456789abcdef' };
/** Pins the stored format. */
const CIPHERTEXT = 'wHBFvyqfZ92JQzb2bIf7T3iFJE58oYOchU0jVKI7kXxQeA==';

it('decrypts a stored value', () => {
  expect(decryptText(SETTINGS, 'key', CIPHERTEXT)).toBe('رمز');
});

it('gives the same text a different ciphertext each time', () => {
  const ciphertexts = [encryptText(SETTINGS, 'key', 'رمز'), encryptText(SETTINGS, 'key', 'رمز')];
  expect(ciphertexts[0]).not.toBe(ciphertexts[1]);
  expect(ciphertexts.map((ciphertext) => decryptText(SETTINGS, 'key', ciphertext))).toEqual(['رمز', 'رمز']);
});

it.each([
  ['another secret', { ENCRYPTION_SECRET: 'fedcba9876543210' }, 'key', CIPHERTEXT],
  ['another keyId', SETTINGS, 'other', CIPHERTEXT],
  ['a truncated ciphertext', SETTINGS, 'key', CIPHERTEXT.slice(0, -4)],
  ['an empty ciphertext', SETTINGS, 'key', ''],
])('refuses %s', (_title, settings, keyId, ciphertext) => {
  expect(() => decryptText(settings, keyId, ciphertext)).toThrow(DecryptionError);
});
