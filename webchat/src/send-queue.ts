import { postMessage } from './api-client';
import { CHAT_PATH } from './page';
import type { VisitorMessage } from './protocol';
import { createStoredValue } from './stored-value';

export type QueuedMessage = Pick<VisitorMessage, 'id' | 'text'>;

const queue = createStoredValue<QueuedMessage[]>(CHAT_PATH, 'queue', []);

/** `crypto.randomUUID` is missing in a frame whose host page is not HTTPS. */
function createMessageId(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}

export function listQueuedMessages(): QueuedMessage[] {
  return queue.get();
}

export function enqueueMessage(text: string): void {
  queue.set([...queue.get(), { id: createMessageId(), text }]);
}

/** Sends in order and stops at the first failure. A retry keeps a message's id, so the server stores it once. */
export async function flushQueue(onSent: (message: VisitorMessage) => void): Promise<void> {
  for (let [message] = queue.get(); message; [message] = queue.get()) {
    const { id, text } = message;
    const { sentAt } = await postMessage(message);
    queue.set(queue.get().filter((queued) => queued.id !== id));
    onSent({ id, text, sentAt, sender: 'customer', links: [], photoIds: [], deliveryState: 'delivered' });
  }
}
