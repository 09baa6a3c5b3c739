import { fetchMessages, fetchOlderMessages, hasConversation, postReceipt } from './api-client';
import { getPollDelayMs } from './poll-delay';
import type { VisitorMessage } from './protocol';
import { flushQueue } from './send-queue';

interface SyncOptions {
  isVisible(): boolean;
  /** Receives every loaded message, oldest first. */
  onMessages(messages: VisitorMessage[], hasOlderMessages: boolean): void;
  /** Receives the error of each cycle, or null if it succeeded. */
  onSettled(error: unknown): void;
  /** Called when a photo has left the queue without being stored. */
  onRefused(): void;
}

interface ConversationSync {
  /** Starts a cycle now. */
  syncConversation(): void;
  loadOlderMessages(): Promise<void>;
}

/** Sends, polls and acknowledges, one cycle at a time. */
export function createConversationSync({ isVisible, onMessages, onSettled, onRefused }: SyncOptions): ConversationSync {
  const messagesById = new Map<string, VisitorMessage>();
  let cursor: string | undefined;
  let olderCursor: string | undefined;
  let lastActivityTime = 0;
  let failureCount = 0;
  let timer: number | undefined;
  let isRunning = false;
  let isRerunRequested = false;

  function listMessages(): VisitorMessage[] {
    return [...messagesById.values()].sort((first, second) => Date.parse(first.sentAt) - Date.parse(second.sentAt));
  }

  function mergeMessages(...messages: VisitorMessage[]): void {
    if (messages.some(({ id }) => !messagesById.has(id))) lastActivityTime = Date.now();
    for (const message of messages) messagesById.set(message.id, message);
    onMessages(listMessages(), olderCursor !== undefined);
  }

  async function acknowledgeReplies(): Promise<void> {
    const deliveryState = isVisible() ? 'seen' : 'delivered';
    const replies = listMessages().filter(
      (message) => message.sender !== 'customer' && !['seen', deliveryState].includes(message.deliveryState),
    );
    const newestReply = replies.at(-1);
    if (!newestReply) return;
    await postReceipt(deliveryState, newestReply.sentAt);
    mergeMessages(...replies.map((reply): VisitorMessage => ({ ...reply, deliveryState })));
  }

  async function exchangeMessages(): Promise<void> {
    // A send that is refused, as by the rate limit, must not keep replies from arriving.
    try {
      await flushQueue(mergeMessages, onRefused);
    } finally {
      if (hasConversation()) {
        const page = await fetchMessages(cursor);
        cursor = page.cursor;
        olderCursor = page.olderCursor ?? olderCursor;
        mergeMessages(...page.messages);
        await acknowledgeReplies();
      }
    }
  }

  async function runCycle(): Promise<void> {
    clearTimeout(timer);
    isRunning = true;
    isRerunRequested = false;
    const error = await exchangeMessages().then(
      () => null,
      (cause: unknown) => cause,
    );
    isRunning = false;
    failureCount = error ? failureCount + 1 : 0;
    onSettled(error);
    const idleMs = Date.now() - lastActivityTime;
    const delayMs = isRerunRequested ? 0 : getPollDelayMs({ idleMs, isVisible: isVisible(), failureCount });
    if (delayMs !== null) timer = window.setTimeout(runCycle, delayMs);
  }

  return {
    syncConversation() {
      lastActivityTime = Date.now();
      if (isRunning) isRerunRequested = true;
      else void runCycle();
    },
    async loadOlderMessages() {
      if (!olderCursor) return;
      const page = await fetchOlderMessages(olderCursor);
      olderCursor = page.olderCursor;
      mergeMessages(...page.messages);
    },
  };
}
