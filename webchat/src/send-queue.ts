import type { ErrorReason } from '@tafaddal/domain';
import { getErrorReason, postMessage } from './api-client';
import { CHAT_PATH } from './page';
import type { NewVisitorMessage, VisitorMessage } from './protocol';
import { createStoredValue } from './stored-value';

/** Repeating a photo that was refused for one of these reasons would block the messages behind it. */
const PHOTO_REFUSALS: unknown[] = [
  'photo_limit_reached',
  'attachment_storage_full',
  'attachment_too_large',
  'attachment_type_unsupported',
] satisfies ErrorReason[];

const SENT_MESSAGE_FIELDS = {
  sender: 'customer',
  links: [],
  photoIds: [],
  files: [],
  deliveryState: 'delivered',
} satisfies Partial<VisitorMessage>;

const queue = createStoredValue<NewVisitorMessage[]>(CHAT_PATH, 'queue', []);

/** `crypto.randomUUID` is missing in a frame whose host page is not HTTPS. */
function createMessageId(): string {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}

export function listQueuedMessages(): NewVisitorMessage[] {
  return queue.get();
}

export function enqueueMessage(content: Omit<NewVisitorMessage, 'id'>): void {
  queue.set([...queue.get(), { id: createMessageId(), ...content }]);
}

/** Sends in order and stops at the first failure. A retry keeps a message's id, so the server stores it once. */
export async function flushQueue(onSent: (message: VisitorMessage) => void, onRefused: () => void): Promise<void> {
  for (let [message] = queue.get(); message; [message] = queue.get()) {
    const { id, text } = message;
    const result = await postMessage(message).catch((error: unknown) => {
      if (!PHOTO_REFUSALS.includes(getErrorReason(error))) throw error;
    });
    queue.set(queue.get().filter((queued) => queued.id !== id));
    if (result) onSent({ ...SENT_MESSAGE_FIELDS, id, text, ...result });
    else onRefused();
  }
}
