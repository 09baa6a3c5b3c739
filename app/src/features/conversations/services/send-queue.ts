import {
  SECOND_MS,
  type ErrorReason,
  type Message,
  type OperationError,
  type TemplateUse,
  type WithId,
} from '@tafaddal/domain';
import type { StoreApi } from 'zustand';
import type { OutgoingFile } from '@/features/attachments/services/outgoing-file';
import { toOperationError } from '@/infrastructure/api/operation-error';

const RETRY_DELAYS_MS = [8 * SECOND_MS, 24 * SECOND_MS];
// The listener can deliver the stored message after the call returns; until then the queue entry is its bubble.
const STORED_RETENTION_MS = 10 * SECOND_MS;

/** What a draft and a queued send keep of the message that they quote. */
export type QuotedMessage = Pick<WithId<Message>, 'id' | 'text' | 'contentType'>;

export interface OutgoingMessage {
  projectId: string;
  conversationId: string;
  /** A message without it is deleted only when the member loses `inbox`. */
  channelId?: string;
  /** Names the recipient if the member loses access to the conversation. */
  customerName?: string | null;
  text: string;
  files: OutgoingFile[];
  quote?: QuotedMessage;
  template?: TemplateUse;
  /** A private note, of which only `text` is stored. */
  isNote?: true;
  /** The conversation's `inboundSequence` when the message was written. */
  lastSeenSequence: number;
}

export interface QueuedSend extends OutgoingMessage {
  messageId: string;
  queuedAtMs: number;
  state: 'queued' | 'stored' | 'failed';
  failedAttemptCount: number;
  /** The end of the backoff, which so outlasts a restart. */
  retryAtMs?: number;
  failureReason?: ErrorReason;
}

export type SendQueueStore = StoreApi<{ sends: QueuedSend[] }>;

interface SendQueueOptions {
  store: SendQueueStore;
  connectivity: { isOnline(): boolean; subscribe(listener: () => void): () => void };
  submit(send: QueuedSend): Promise<unknown>;
  onFailure(error: OperationError): void;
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

function getRemainingBackoffMs({ retryAtMs = 0 }: QueuedSend): number {
  const remainingMs = retryAtMs - Date.now();
  // A longer remainder means that the device's clock was set back.
  return remainingMs > Math.max(...RETRY_DELAYS_MS) ? 0 : remainingMs;
}

/** Submits queued sends one at a time per conversation, in order. Returns the function that stops it. */
export function startSendQueue({ store, connectivity, submit, onFailure }: SendQueueOptions): () => void {
  const busyConversationIds = new Set<string>();
  let connectivityChangeCount = 0;
  let isStopped = false;
  let backoffTimer: ReturnType<typeof setTimeout> | undefined;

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
      // A revocation deletes the send and explains why, which a report of the failure would replace.
      if (!store.getState().sends.some((entry) => entry.messageId === messageId)) return;
      // An attempt during which the device went offline is not counted.
      if (isStopped || (isTransient && connectivityChangeCount !== initialChangeCount)) return;
      const retryDelayMs = isTransient ? RETRY_DELAYS_MS[failedAttemptCount] : undefined;
      if (retryDelayMs === undefined) {
        updateSend(store, messageId, { state: 'failed', failureReason: error.reason });
        return onFailure(error);
      }
      updateSend(store, messageId, {
        failedAttemptCount: failedAttemptCount + 1,
        retryAtMs: Date.now() + retryDelayMs,
      });
    }
  }

  function processQueue(): void {
    clearTimeout(backoffTimer);
    if (isStopped || !connectivity.isOnline()) return;
    const backoffsMs = new Map<string, number>();
    for (const send of store.getState().sends) {
      const { conversationId } = send;
      const isBlocked = busyConversationIds.has(conversationId) || backoffsMs.has(conversationId);
      if (send.state !== 'queued' || isBlocked) continue;
      const backoffMs = getRemainingBackoffMs(send);
      if (backoffMs > 0) {
        backoffsMs.set(conversationId, backoffMs);
        continue;
      }
      busyConversationIds.add(conversationId);
      void attemptSend(send).finally(() => {
        busyConversationIds.delete(conversationId);
        processQueue();
      });
    }
    if (backoffsMs.size > 0) backoffTimer = setTimeout(processQueue, Math.min(...backoffsMs.values()));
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
    clearTimeout(backoffTimer);
    unsubscribeFromStore();
    unsubscribeFromConnectivity();
  };
}
