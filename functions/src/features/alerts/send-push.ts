import { SECOND_MS, type PushPayload } from '@tafaddal/domain';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Dependencies } from '@server/infrastructure/dependencies';

const PUSH_TIMEOUT_MS = 10 * SECOND_MS;

/** Never rejects. Returns false if the gateway is absent, refuses, or exceeds `PUSH_TIMEOUT_MS`. */
export async function sendPush({ pushGateway }: Dependencies, userId: string, payload: PushPayload): Promise<boolean> {
  if (!pushGateway) return false;
  const sending = pushGateway.send(userId, payload).then(
    () => true,
    () => false,
  );
  return Promise.race([sending, sleep(PUSH_TIMEOUT_MS, false, { ref: false })]);
}
