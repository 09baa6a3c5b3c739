import type { PushReceiver } from '@tafaddal/app/src/infrastructure/dependencies';
import { SECOND_MS, type PushPayload } from '@tafaddal/domain';
import { devStack } from './dev-stack';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

interface RecordedNotifications {
  count: number;
  payloads: PushPayload[];
}

async function fetchNotifications(userId: string, seenCount?: number): Promise<RecordedNotifications> {
  const search = seenCount === undefined ? '' : `?after=${seenCount}`;
  const response = await fetch(`${devStack.urls.console}/push/${userId}${search}`);
  return response.json();
}

/** Polls the notifications that the server's fake gateway has recorded in the dev console. */
export function createFakePushGateway(): PushReceiver {
  let registration: { userId: string; seenCount: number } | null = null;

  async function receivePayloads(): Promise<PushPayload[]> {
    if (!registration) return [];
    const { count, payloads } = await fetchNotifications(registration.userId, registration.seenCount);
    registration.seenCount = count;
    return payloads;
  }

  return {
    async register(userId) {
      registration = { userId, seenCount: (await fetchNotifications(userId)).count };
    },
    onNotification(callback) {
      const timer = setInterval(async () => {
        const payloads = await receivePayloads().catch(() => []);
        payloads.forEach(callback);
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
