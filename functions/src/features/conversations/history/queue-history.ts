import { DAY_MS } from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import pMap from 'p-map';
import { updateHistoryImport } from '@server/features/channels/request-history';
import type { HistoryChunk, HistoryThread } from '@server/infrastructure/channels/inbound-event';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { getParentProjectRef } from '@server/infrastructure/firestore/collections';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { getChannelRef, isBeforeConnection, type ChannelRoute } from '@server/shared/channel-routes';
import { HISTORY_BATCHES, IMPORT_HISTORY_BATCH, splitIntoBatches } from './history-batch';

/** Longer than a task is retried. */
const BATCH_LIFETIME_MS = 7 * DAY_MS;
const WRITE_CONCURRENCY = 8;

/** Leaves the import to tasks, because a chunk can hold thousands of messages and Meta waits only a few seconds. */
export async function queueHistory(
  { db, clock }: Dependencies,
  route: Omit<ChannelRoute, 'credentials'>,
  chunk: HistoryChunk,
): Promise<void> {
  const { projectId, channelId, kind } = route;
  const { isDeclined, percent = 0 } = chunk;
  const channelRef = getChannelRef(db, route);
  const project = { ref: getParentProjectRef(channelRef) };
  if (isDeclined) await updateHistoryImport(channelRef, () => ({ state: 'declined' }));
  if (percent > 0) {
    await updateHistoryImport(channelRef, (stored) =>
      percent > stored.percent ? { state: 'importing', percent } : null,
    );
  }

  const queueBatch = (threads: HistoryThread[]): Promise<void> =>
    db.runTransaction(async (transaction) => {
      const now = clock.now();
      const ref = getDocumentRef(project.ref, HISTORY_BATCHES);
      transaction.create(ref, {
        projectId,
        channelId,
        kind,
        threads,
        expiresAt: addMilliseconds(now, BATCH_LIFETIME_MS),
      });
      enqueueTask({ transaction, project, now }, IMPORT_HISTORY_BATCH, { channelId, batchId: ref.id });
    });
  // A later message also arrives live. If it were imported first, the live event would be dropped as a repetition.
  const earlierThreads = chunk.threads.map(({ contact, messages }) => ({
    contact,
    messages: messages.filter(({ occurredAt }) => isBeforeConnection(route, occurredAt)),
  }));
  await pMap(splitIntoBatches(earlierThreads), queueBatch, { concurrency: WRITE_CONCURRENCY });
}
