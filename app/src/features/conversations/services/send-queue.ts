import { SECOND_MS, type ErrorReason, type OperationError, type TemplateUse } from '@tafaddal/domain';
import type { StoreApi } from 'zustand';
import { toOperationError } from '@/infrastructure/api/operation-error';

const RETRY_DELAYS_MS = [SECOND_MS, 4 * SECOND_MS];
// The listener can deliver the stored message after the call returns; until then the queue entry is its bubble.
const STORED_RETENTION_MS = 10 * SECOND_MS;

export interface LocalPhoto {
  attachmentId: string;
  uri: string;
  mime: string;
}

export interface OutgoingMessage {
  projectId: string;
  conversationId: string;
  text: string;
  photos: LocalPhoto[];
  template?: TemplateUse;
  /** The conversation's `inboundSequence` when the message was written. */
  lastSeenSequence: number;
}

export interface QueuedSend extends OutgoingMessage {
  messageId: string;
  queuedAtMs: number;
  state: 'queued' | 'stored' | 'failed';
  failedAttemptCount: number;
  failureReason?: ErrorReason;
}

export type SendQueueStore = StoreApi<{ sends: QueuedSend[] }>;

interface SendQueueOptions {
  store: SendQueueStore;
  connectivity: { isOnline(): boolean; subscribe(listener: () => void): () => void };
  submit(send: QueuedSend): Promise<unknown>;
  onFailure(send: QueuedSend, error: OperationError): void;
}

export function updateSend(store: SendQueueStore, messageId: string, changes: Partial<QueuedSend>): void {
  store.setState(({ sends }) => ({
    sends: sends.map((send) => (send.messageId === messageId ? { ...send, ...changes } : send)),
  }));
}

export function removeSends(store: SendQueueStore, predicate: (send: QueuedSend) => boolean): void {
  const { sends } = store.getState();
  if (sends.some(predicate)) store.setState({ sends: sends.filter((send) => !predicate(send)) });
}

/** Submits queued sends one at a time per conversation, in order. Returns the function that stops it. */
export function startSendQueue({ store, connectivity, submit, onFailure }: SendQueueOptions): () => void {
  const busyConversationIds = new Set<string>();
  let connectivityChangeCount = 0;
  let isStopped = false;

  async function attemptSend(send: QueuedSend): Promise<void> {
    const { messageId, failedAttemptCount } = send;
    const initialChangeCount = connectivityChangeCount;
    try {
      await submit(send);
      updateSend(store, messageId, { state: 'stored' });
      setTimeout(() => removeSends(store, (entry) => entry.messageId === messageId), STORED_RETENTION_MS);
    } catch (cause) {
      const error = toOperationError(cause);
      const isTransient = error.reason === 'unavailable';
      // An attempt during which the device went offline is not counted.
      if (isStopped || (isTransient && connectivityChangeCount !== initialChangeCount)) return;
      const retryDelayMs = isTransient ? RETRY_DELAYS_MS[failedAttemptCount] : undefined;
      if (retryDelayMs === undefined) {
        updateSend(store, messageId, { state: 'failed', failureReason: error.reason });
        return onFailure(send, error);
      }
      updateSend(store, messageId, { failedAttemptCount: failedAttemptCount + 1 });
      await new Promise((resolve) => setTimeout(resolve, retryDelayMs));
    }
  }

  function processQueue(): void {
    if (isStopped || !connectivity.isOnline()) return;
    for (const send of store.getState().sends) {
      if (send.state !== 'queued' || busyConversationIds.has(send.conversationId)) continue;
      busyConversationIds.add(send.conversationId);
      void attemptSend(send).finally(() => {
        busyConversationIds.delete(send.conversationId);
        processQueue();
      });
    }
  }

  removeSends(store, (send) => send.state === 'stored');
  const unsubscribeFromStore = store.subscribe(processQueue);
  const unsubscribeFromConnectivity = connectivity.subscribe(() => {
    connectivityChangeCount += 1;
    processQueue();
  });
  processQueue();

  return () => {
    isStopped = true;
    unsubscribeFromStore();
    unsubscribeFromConnectivity();
  };
}
