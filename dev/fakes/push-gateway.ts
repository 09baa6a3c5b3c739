import type { PushGateway, PushPayload } from '@tafaddal/domain';
import { createResponseScript, type ResponseScript } from './response-script';

export interface PushNotification {
  userId: string;
  payload: PushPayload;
}

export interface ScriptedPushResponse {
  refuse?: boolean;
  delayMs?: number;
}

export interface FakePushGateway extends PushGateway, ResponseScript<PushNotification, ScriptedPushResponse> {
  notifications: PushNotification[];
  reset(): void;
}

export function createFakePushGateway(): FakePushGateway {
  const notifications: PushNotification[] = [];
  const registeredUserIds = new Set<string>();
  const callbacks = new Set<(payload: PushPayload) => void>();
  const { script, takeResponse } = createResponseScript<PushNotification, ScriptedPushResponse>();

  return {
    ...script,
    notifications,
    async register(userId) {
      registeredUserIds.add(userId);
    },
    onNotification(callback) {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
    async send(userId, payload) {
      const scripted = await takeResponse({ userId, payload });
      if (scripted?.refuse) throw new Error(`Push gateway refused the notification for userId=${userId}`);
      notifications.push({ userId, payload });
      if (registeredUserIds.has(userId)) callbacks.forEach((callback) => callback(payload));
    },
    reset() {
      notifications.length = 0;
      script.clearResponses();
    },
  };
}
