import type { OperationInput } from '@tafaddal/domain';
import { LOOPBACK_HOST } from '../ports';

/** Well-formed, but not usable for encryption. */
export const FAKE_PUSH_KEYS = { p256dh: 'A'.repeat(87), auth: 'A'.repeat(22) };

/** A subscription that the fake gateway accepts. Nothing is ever sent to its endpoint. */
export function createFakeSubscription(deviceId: string): OperationInput<'savePushSubscription'> {
  return { endpoint: `http://${LOOPBACK_HOST}/push/${deviceId}`, keys: FAKE_PUSH_KEYS };
}
