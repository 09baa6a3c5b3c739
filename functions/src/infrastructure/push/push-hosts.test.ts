import { expect, it } from 'vitest';
import { isKnownPushEndpoint } from './push-hosts';

it.each([
  ['https://fcm.googleapis.com/fcm/send/token', true],
  ['https://FCM.googleapis.com:443/wp/token', true],
  ['https://jmt17.google.com/fcm/send/token', true],
  ['https://updates.push.services.mozilla.com/wpush/v2/token', true],
  ['https://wns2-par02p.notify.windows.com/w/?token=token', true],
  ['https://web.push.apple.com/token', true],
  ['http://fcm.googleapis.com/token', false],
  ['https://fcm.googleapis.com:8443/token', false],
  ['https://user@fcm.googleapis.com/token', false],
  ['https://fcm.googleapis.com@push.invalid/token', false],
  ['https://fcm.googleapis.com.push.invalid/token', false],
  ['https://push.invalid/web.push.apple.com', false],
  ['https://webpush.apple.com/token', false],
  ['https://127.0.0.1/token', false],
])('classifies %s as known=%s', (endpoint, expected) => {
  expect(isKnownPushEndpoint(new URL(endpoint))).toBe(expected);
});
