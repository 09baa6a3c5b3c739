import type { HistoryThread } from '@server/infrastructure/channels/inbound-event';
import { defineCollection } from '@server/infrastructure/firestore/references';
import { defineTask } from '@server/infrastructure/tasks/task';
import type { SourceChannel } from '../ingest/resolve-contact';

/** Keeps a batch far below the size limits of a document and of a transaction. */
const MAX_BATCH_BYTES = 100_000;
const MAX_BATCH_THREAD_COUNT = 100;

/** A part of a chunk. It exists until it is imported. */
export interface HistoryBatch extends SourceChannel {
  threads: HistoryThread[];
  expiresAt: Date;
}

export const HISTORY_BATCHES = defineCollection<HistoryBatch>('historyBatches');

export const IMPORT_HISTORY_BATCH = defineTask<{ channelId: string; batchId: string }>('importHistoryBatch');

/** A long thread continues in the next batch. Without threads, the result is one empty batch. */
export function splitIntoBatches(threads: HistoryThread[]): HistoryThread[][] {
  let batch: HistoryThread[] = [];
  let byteCount = 0;
  const batches = [batch];

  function appendThread(contact: HistoryThread['contact']): HistoryThread {
    if (byteCount >= MAX_BATCH_BYTES || batch.length >= MAX_BATCH_THREAD_COUNT) {
      [batch, byteCount] = [[], 0];
      batches.push(batch);
    }
    const thread = { contact, messages: [] };
    batch.push(thread);
    return thread;
  }

  for (const { contact, messages } of threads) {
    let thread = appendThread(contact);
    for (const message of messages) {
      if (byteCount >= MAX_BATCH_BYTES) thread = appendThread(contact);
      thread.messages.push(message);
      byteCount += Buffer.byteLength(JSON.stringify(message));
    }
  }
  return batches;
}
