import type { InboundEvent } from '@server/infrastructure/channels/inbound-event';
import { defineTask } from '@server/infrastructure/tasks/task';

/** Ingests one customer's events that arrived before the message they may concern was stored. */
export const REPLAY_INBOUND_EVENTS = defineTask<{ channelId: string; events: InboundEvent[] }>('replayInboundEvents');

export const FETCH_CUSTOMER_NAME = defineTask<{ channelId: string; customerId: string; customerExternalId: string }>(
  'fetchCustomerName',
);
