import type { PushGateway, PushPayload } from '@tafaddal/domain';

/** Delivers a notification that is sent to the registered user back to this app instance. */
export function createFakePushGateway(): PushGateway {
  const callbacks = new Set<(payload: PushPayload) => void>();
  let registeredUserId: string | null = null;
  return {
    async register(userId) {
      registeredUserId = userId;
    },
    onNotification(callback) {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
    async send(userId, payload) {
      if (userId === registeredUserId) callbacks.forEach((callback) => callback(payload));
    },
  };
}
