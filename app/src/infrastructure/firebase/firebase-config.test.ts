import { expect, it } from 'vitest';
import { parseFirebaseConfig } from './firebase-config';

it('accepts the config of the Firebase console', () => {
  const json = '{"apiKey":"key","projectId":"my-shop","storageBucket":"my-shop.appspot.com"}';
  expect(parseFirebaseConfig(json)).toEqual({ apiKey: 'key', projectId: 'my-shop' });
});

it.each([
  [undefined, /EXPO_PUBLIC_FIREBASE_CONFIG is missing/],
  ['{apiKey: "key"}', /EXPO_PUBLIC_FIREBASE_CONFIG is invalid: expected JSON/],
  ['{"apiKey":"key"}', /EXPO_PUBLIC_FIREBASE_CONFIG is invalid.*projectId/s],
])('names the setting when its value is %s', (json, expected) => {
  expect(() => parseFirebaseConfig(json)).toThrow(expected);
});
