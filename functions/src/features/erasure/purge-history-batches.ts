import { HISTORY_BATCHES } from '@server/features/conversations/history/history-batch';
import { readErasureTime } from '@server/features/customers/erased-identities';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import type { ErasureContext } from './erasure-rule';

/** Removes the threads of erased customers from the history that awaits its import. */
export function purgeHistoryBatches(context: ErasureContext): Promise<void> {
  return processDocuments(getCollection(context.projectRef, HISTORY_BATCHES), async ({ ref, kind, threads }) => {
    const erasureTimes = await Promise.all(threads.map(({ contact }) => readErasureTime(context, kind, contact)));
    const remainingThreads = threads.filter((_thread, index) => !erasureTimes[index]);
    if (remainingThreads.length === threads.length) return;
    await ref.firestore.runTransaction(async (transaction) => {
      if (await readDocument(ref, transaction)) transaction.update(ref, { threads: remainingThreads });
    });
  });
}
