import type { MessageEvent } from '@server/infrastructure/channels/inbound-event';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { runExclusively } from '@server/infrastructure/run-exclusively';
import type { SourceChannel } from './resolve-contact';
import { storeInboundMessages } from './store-inbound-messages';

const MESSAGES_PER_TRANSACTION = 50;

interface MessageBatch {
  events: MessageEvent[];
  commit: Promise<void>;
}

/** Each customer's newest batch, until its transaction starts. */
const openBatches = new Map<string, MessageBatch>();

/** Resolves when `event` is stored. A customer's messages that wait for an earlier transaction share the next one. */
export function batchInboundMessage(
  dependencies: Dependencies,
  source: SourceChannel,
  event: MessageEvent,
): Promise<void> {
  const key = [source.projectId, source.channelId, event.contact.externalId].join('/');
  const openBatch = openBatches.get(key);
  if (openBatch && openBatch.events.length < MESSAGES_PER_TRANSACTION) {
    openBatch.events.push(event);
    return openBatch.commit;
  }
  const events = [event];
  const commit = runExclusively(key, () => {
    if (openBatches.get(key)?.events === events) openBatches.delete(key);
    return storeInboundMessages(dependencies, source, event, events);
  });
  openBatches.set(key, { events, commit });
  return commit;
}
