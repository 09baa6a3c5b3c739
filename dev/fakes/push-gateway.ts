import type { PushPayload } from '@tafaddal/domain';
import type { PushSender } from '@tafaddal/functions/src/infrastructure/push/push-sender';
import { isLoopbackUrl } from '@tafaddal/functions/src/infrastructure/settings';
import { FAKE_PUSH_KEYS } from './push-subscription';
import { createResponseScript, type ResponseScript } from './response-script';

export interface PushNotification {
  userId: string;
  payload: PushPayload;
}

export interface ScriptedPushResponse {
  refuse?: boolean;
  delayMs?: number;
}

export interface FakePushGateway extends PushSender, ResponseScript<PushNotification, ScriptedPushResponse> {
  notifications: PushNotification[];
  reset(): void;
}

export function createFakePushGateway(): FakePushGateway {
  const notifications: PushNotification[] = [];
  const { script, takeResponse } = createResponseScript<PushNotification, ScriptedPushResponse>();

  return {
    ...script,
    notifications,
    publicKey: FAKE_PUSH_KEYS.p256dh,
    isAllowedEndpoint: isLoopbackUrl,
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
