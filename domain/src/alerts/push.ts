import type { NotificationPriority } from './notification';

export interface PushPayload {
  /** The ids are absent from a test notification. */
  projectId?: string;
  conversationId?: string;
  title: string;
  body: string;
  priority: NotificationPriority;
}

/** The server uses `send`; the app uses the rest. */
export interface PushGateway {
  /** Subscribes this device for the signed-in user, with the deployment's VAPID key. */
  register(publicKey: string): Promise<void>;
  /** Ends this device's subscription. It needs no session. */
  unregister(): Promise<void>;
  /** Calls `callback` when the user opens a notification. Returns the function that removes `callback`. */
  onNotification(callback: (payload: PushPayload) => void): () => void;
  send(userId: string, payload: PushPayload): Promise<void>;
}

/** A notification replaces the previous one with its tag, so a device shows one per conversation. */
export function getNotificationTag({ projectId, conversationId }: PushPayload): string {
  return conversationId ? `${projectId}/${conversationId}` : 'test';
}

/** The shared Web Lock that a window holds while it can open a tapped notification. */
export const NOTIFICATION_LISTENER_LOCK = 'notificationListener';
