import { createWebPushReceiver, type PushService } from '@tafaddal/app/src/features/alerts/services/web-push-receiver';
import type { PushReceiver } from '@tafaddal/app/src/infrastructure/dependencies';
import type { FirebaseClient } from '@tafaddal/app/src/infrastructure/firebase/firebase-client';
import { createFakeSubscription } from '../fakes/push-subscription';

const STORAGE_KEY = 'dev.pushDeviceId';

function createSubscription(deviceId: string): Awaited<ReturnType<PushService['subscribe']>> {
  const fields = createFakeSubscription(deviceId);
  return {
    endpoint: fields.endpoint,
    toJSON: () => fields,
    async unsubscribe() {
      localStorage.removeItem(STORAGE_KEY);
      return true;
    },
  };
}

/** The real receiver, without the browser vendor's push service. The dev console lists what the server pushes. */
export function createFakePushGateway(firebase: FirebaseClient): PushReceiver | null {
  return createWebPushReceiver(firebase, {
    async subscribe() {
      const deviceId = localStorage.getItem(STORAGE_KEY) ?? crypto.randomUUID();
      localStorage.setItem(STORAGE_KEY, deviceId);
      return createSubscription(deviceId);
    },
    async getSubscription() {
      const deviceId = localStorage.getItem(STORAGE_KEY);
      return deviceId ? createSubscription(deviceId) : null;
    },
  });
}
