import { createId } from '@/infrastructure/api/create-id';
import { createUserStore } from '@/infrastructure/storage/user-storage';
import { removeSends, updateSend, type OutgoingMessage, type QueuedSend } from './send-queue';
import { sendQueueStorage } from './send-queue-storage';

export const useSendQueueStore = createUserStore<{ sends: QueuedSend[] }>('sendQueue', { sends: [] }, sendQueueStorage);

export function enqueueSend(message: OutgoingMessage): void {
  const send: QueuedSend = {
    ...message,
    messageId: createId(),
    queuedAtMs: Date.now(),
    state: 'queued',
    failedAttemptCount: 0,
  };
  useSendQueueStore.setState(({ sends }) => ({ sends: [...sends, send] }));
}

export function retrySend(messageId: string): void {
  updateSend(useSendQueueStore, messageId, { state: 'queued', failedAttemptCount: 0, failureReason: undefined });
}

export function discardSend(messageId: string): void {
  removeSends(useSendQueueStore, (send) => send.messageId === messageId);
}
