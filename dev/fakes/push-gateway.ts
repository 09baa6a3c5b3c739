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

export interface FakePushGateway
  extends Pick<PushGateway, 'send'>, ResponseScript<PushNotification, ScriptedPushResponse> {
  notifications: PushNotification[];
  reset(): void;
}

export function createFakePushGateway(): FakePushGateway {
  const notifications: PushNotification[] = [];
  const { script, takeResponse } = createResponseScript<PushNotification, ScriptedPushResponse>();

  return {
    ...script,
    notifications,
    async send(userId, payload) {
      const scripted = await takeResponse({ userId, payload });
      if (scripted?.refuse) throw new Error(`Push gateway refused the notification for userId=${userId}`);
      notifications.push({ userId, payload });
    },
    reset() {
      notifications.length = 0;
      script.clearResponses();
    },
  };
}
