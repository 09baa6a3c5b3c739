import pMap from 'p-map';
import type { InboundEvent } from '@server/infrastructure/channels/inbound-event';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { ingestInboundEvent } from './ingest-inbound-event';
import type { SourceChannel } from './resolve-contact';

const CUSTOMER_CONCURRENCY = 16;

/** Consecutive customer messages start together, so that they share a transaction. */
async function ingestCustomerEvents(
  dependencies: Dependencies,
  source: SourceChannel,
  events: InboundEvent[],
): Promise<void> {
  const pendingEvents: Promise<void>[] = [];
  for (const [index, event] of events.entries()) {
    pendingEvents.push(ingestInboundEvent(dependencies, source, event));
    if (event.type !== 'message' || events[index + 1]?.type !== 'message') await Promise.all(pendingEvents.splice(0));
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
    if (event.type === 'contact_change' && !eventsByCustomer.has(event.newContact.externalId)) {
      eventsByCustomer.set(event.newContact.externalId, customerEvents);
    }
  }
  await pMap(
    new Set(eventsByCustomer.values()),
    (customerEvents) => ingestCustomerEvents(dependencies, source, customerEvents),
    { concurrency: CUSTOMER_CONCURRENCY, stopOnError: false },
  );
}
