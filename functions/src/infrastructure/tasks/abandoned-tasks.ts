import { addDays } from 'date-fns/addDays';
import type { Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { getParentProjectRef } from '../firestore/collections';
import { processDocuments } from '../firestore/process-documents';
import { readDocument, type Stored } from '../firestore/read';
import { defineCollection, getCollectionGroup, getDocumentRef } from '../firestore/references';
import { enqueueTask, type Task } from './task';

/** A payload may hold a customer's message, so it is not kept for ever. */
const RETENTION_DAYS = 30;

export const ABANDONED_TASKS = defineCollection<Pick<Task, 'type' | 'payload'> & { expiresAt: Date }>('abandonedTasks');

export function abandonTask(transaction: Transaction, { ref, type, payload }: Stored<Task>, now: Date): void {
  const abandonedRef = getDocumentRef(getParentProjectRef(ref), ABANDONED_TASKS, ref.id);
  transaction.set(abandonedRef, { type, payload, expiresAt: addDays(now, RETENTION_DAYS) });
  transaction.delete(ref);
}

/** Enqueues every abandoned task again, and returns their number. */
export async function replayAbandonedTasks({ db, clock }: Pick<Dependencies, 'db' | 'clock'>): Promise<number> {
  let replayedCount = 0;
  await processDocuments(getCollectionGroup(db, ABANDONED_TASKS), async ({ ref }) => {
    const isReplayed = await db.runTransaction(async (transaction) => {
      const task = await readDocument(ref, transaction);
      if (!task) return false;
      enqueueTask({ transaction, project: { ref: getParentProjectRef(ref) }, now: clock.now() }, task, task.payload);
      transaction.delete(ref);
      return true;
    });
    if (isReplayed) replayedCount += 1;
  });
  return replayedCount;
}
