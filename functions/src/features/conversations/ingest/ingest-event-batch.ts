import pMap from 'p-map';
import type { InboundEvent, MessageEvent } from '@server/infrastructure/channels/inbound-event';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { ingestInboundEvent } from './ingest-inbound-event';
import type { SourceChannel } from './resolve-contact';
import { storeInboundMessages } from './store-inbound-messages';

const CUSTOMER_CONCURRENCY = 16;
const MESSAGES_PER_TRANSACTION = 50;

/** Consecutive customer messages share one transaction. */
async function ingestCustomerEvents(
  dependencies: Dependencies,
  source: SourceChannel,
  events: InboundEvent[],
): Promise<void> {
  const pendingMessages: MessageEvent[] = [];
  for (const [index, event] of events.entries()) {
    if (event.type !== 'message') {
      await ingestInboundEvent(dependencies, source, event);
      continue;
    }
    pendingMessages.push(event);
    if (events[index + 1]?.type === 'message' && pendingMessages.length < MESSAGES_PER_TRANSACTION) continue;
    await storeInboundMessages(dependencies, source, event.contact, pendingMessages.splice(0));
  }
}

/** Ingests each customer's events in timestamp order. A failure is thrown after the other customers are done. */
export async function ingestEventBatch(
  dependencies: Dependencies,
  source: SourceChannel,
  events: InboundEvent[],
): Promise<void> {
  const eventsByCustomer = new Map<string, InboundEvent[]>();
  for (const event of events.toSorted((first, second) => first.occurredAt.getTime() - second.occurredAt.getTime())) {
    const customerEvents = eventsByCustomer.get(event.contact.externalId) ?? [];
    customerEvents.push(event);
    eventsByCustomer.set(event.contact.externalId, customerEvents);
  }
  await pMap(
    eventsByCustomer.values(),
    (customerEvents) => ingestCustomerEvents(dependencies, source, customerEvents),
    { concurrency: CUSTOMER_CONCURRENCY, stopOnError: false },
  );
}
