import {
  NOTIFICATION_LISTENER_LOCK,
  OperationError,
  SECOND_MS,
  type OperationInput,
  type PushPayload,
} from '@tafaddal/domain';
import { callOperation } from '@/infrastructure/api/operation-client';
import type { PushReceiver } from '@/infrastructure/dependencies';
import type { FirebaseClient } from '@/infrastructure/firebase/firebase-client';

const ACTIVATION_TIMEOUT_MS = 30 * SECOND_MS;

type Subscription = Pick<PushSubscription, 'endpoint' | 'toJSON' | 'unsubscribe'>;

export interface PushService {
  subscribe(publicKey: string): Promise<Subscription>;
  getSubscription(): Promise<Subscription | null | undefined>;
}

/** `ready` never rejects, even if the worker's installation fails. */
function waitForPushManager(): Promise<PushManager> {
  return new Promise((resolve, reject) => {
    void navigator.serviceWorker.ready.then(({ pushManager }) => resolve(pushManager));
    const message = `No service worker became active within timeoutMs=${ACTIVATION_TIMEOUT_MS}`;
    setTimeout(() => reject(new OperationError('unavailable', message)), ACTIVATION_TIMEOUT_MS);
  });
}

const browserPushService: PushService = {
  async subscribe(applicationServerKey) {
    const pushManager = await waitForPushManager();
    const options = { userVisibleOnly: true, applicationServerKey };
    return pushManager.subscribe(options).catch(async (error: DOMException) => {
      if (error.name !== 'InvalidStateError') throw new OperationError('push_unavailable', error.message);
      // The existing subscription was made with the deployment's previous VAPID key.
      await (await pushManager.getSubscription())?.unsubscribe();
      return pushManager.subscribe(options);
    });
  },
  getSubscription: async () => (await navigator.serviceWorker.getRegistration())?.pushManager.getSubscription(),
};

/** The browser's side of Web Push. Returns null where the Push API is absent, as in the phone app. */
export function createWebPushReceiver(firebase: FirebaseClient, pushService = browserPushService): PushReceiver | null {
  if (!('PushManager' in globalThis && 'serviceWorker' in navigator)) return null;
  return {
    async register(publicKey) {
      const subscription = (await pushService.subscribe(publicKey)).toJSON();
      await callOperation(firebase, 'savePushSubscription', subscription as OperationInput<'savePushSubscription'>);
    },
    async unregister() {
      const subscription = await pushService.getSubscription();
      if (!subscription) return;
      // Either one stops the notifications.
      await Promise.any([
        subscription.unsubscribe(),
        callOperation(firebase, 'deletePushSubscription', { endpoint: subscription.endpoint }),
      ]);
    },
    onNotification(callback) {
      const handleMessage = ({ data }: MessageEvent<PushPayload>): void => callback(data);
      navigator.serviceWorker.addEventListener('message', handleMessage);
      let releaseLock: () => void;
      const release = new Promise<void>((resolve) => (releaseLock = resolve));
      void navigator.locks.request(NOTIFICATION_LISTENER_LOCK, { mode: 'shared' }, () => release);
      return () => {
        releaseLock();
        navigator.serviceWorker.removeEventListener('message', handleMessage);
      };
    },
  };
}
