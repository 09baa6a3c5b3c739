import { getNotificationTag, HOUR_MS, SECOND_MS, type PushPayload } from '@tafaddal/domain';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { Stored } from '../firestore/read';
import { createHashedId } from '../hash';
import type { Settings } from '../settings';
import { isKnownPushEndpoint } from './push-hosts';
import type { PushSender } from './push-sender';
import { readPushSubscriptions, type PushSubscription } from './push-subscriptions';

const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;
/** How long a push service keeps a notification for a device that is offline. */
const TIME_TO_LIVE_MS = 4 * HOUR_MS;
const EXPIRED_SUBSCRIPTION_STATUSES = [404, 410];

/** Standard Web Push (RFC 8030, 8291 and 8292). Returns null if `settings` has no VAPID keys. */
export function createWebPushGateway(
  db: Firestore,
  { APP_URL: subject, VAPID_PUBLIC_KEY: publicKey, VAPID_PRIVATE_KEY: privateKey }: Settings,
  isAllowedEndpoint = isKnownPushEndpoint,
): PushSender | null {
  if (!publicKey || !privateKey) return null;
  const vapidDetails = { subject, publicKey, privateKey };

  async function postNotification(subscription: PushSubscription, payload: PushPayload): Promise<Response> {
    // The library's own sendNotification has no overall timeout.
    const { generateRequestDetails } = await import('web-push');
    const { endpoint, method, headers, body } = generateRequestDetails(subscription, JSON.stringify(payload), {
      vapidDetails,
      TTL: TIME_TO_LIVE_MS / SECOND_MS,
      urgency: payload.priority === 'silent' ? 'normal' : 'high',
      topic: createHashedId(getNotificationTag(payload)),
    });
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(endpoint, { method, headers, body: new Uint8Array(body), redirect: 'manual', signal });
    await response.body?.cancel();
    return response;
  }

  /** Returns whether the push service accepted `payload`. */
  async function sendToDevice(subscription: Stored<PushSubscription>, payload: PushPayload): Promise<boolean> {
    const endpoint = new URL(subscription.endpoint);
    if (!isAllowedEndpoint(endpoint)) return false;
    try {
      const { ok, status } = await postNotification(subscription, payload);
      if (EXPIRED_SUBSCRIPTION_STATUSES.includes(status)) await subscription.ref.delete();
      else if (!ok) logger.warn('Push service refused a notification', { host: endpoint.host, status });
      return ok;
    } catch (error) {
      logger.warn('Push request failed', { host: endpoint.host, cause: String(error) });
      return false;
    }
  }

  return {
    publicKey,
    isAllowedEndpoint,
    async send(userId, payload) {
      const subscriptions = await readPushSubscriptions(db, userId);
      const results = await Promise.all(subscriptions.map((subscription) => sendToDevice(subscription, payload)));
      if (results.length > 0 && !results.includes(true)) {
        throw new Error(`No push service accepted the notification for userId=${userId}`);
      }
    },
  };
}
