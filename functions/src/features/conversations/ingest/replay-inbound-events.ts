import { CHANNELS } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { defineTaskHandler } from '@server/infrastructure/tasks/task-handler';
import { REPLAY_INBOUND_EVENTS } from '../tasks';
import { ingestInboundEvent } from './ingest-inbound-event';

export const replayInboundEvents = defineTaskHandler(REPLAY_INBOUND_EVENTS, async (context) => {
  const { channelId, events } = context.payload;
  const channel = await readDocument(getDocumentRef(context.projectRef, CHANNELS, channelId));
  if (!channel) return;
  for (const event of events) await ingestInboundEvent(context, { ...channel, channelId }, event, { isReplay: true });
});
