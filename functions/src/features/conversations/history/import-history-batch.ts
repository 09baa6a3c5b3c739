import pMap from 'p-map';
import { updateHistoryImport } from '@server/features/channels/request-history';
import { CHANNELS } from '@server/infrastructure/firestore/collections';
import { countDocuments, readDocument } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import { defineTaskHandler } from '@server/infrastructure/tasks/task-handler';
import { HISTORY_BATCHES, IMPORT_HISTORY_BATCH } from './history-batch';
import { importThread } from './import-thread';

const THREAD_CONCURRENCY = 8;

export const importHistoryBatch = defineTaskHandler(IMPORT_HISTORY_BATCH, async (context) => {
  const { projectRef } = context;
  const { channelId, batchId } = context.payload;
  const batch = await readDocument(getDocumentRef(projectRef, HISTORY_BATCHES, batchId));
  if (batch) {
    await pMap(batch.threads, (thread) => importThread(context, batch, thread), {
      concurrency: THREAD_CONCURRENCY,
      stopOnError: false,
    });
    await batch.ref.delete();
  }
  const pendingBatches = getCollection(projectRef, HISTORY_BATCHES).where('channelId', '==', channelId);
  if ((await countDocuments(pendingBatches.limit(1))) > 0) return;
  const channelRef = getDocumentRef(projectRef, CHANNELS, channelId);
  await updateHistoryImport(channelRef, ({ percent }) => (percent === 100 ? { state: 'completed' } : null));
});
