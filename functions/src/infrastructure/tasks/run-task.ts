import { HOUR_MS } from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import * as logger from 'firebase-functions/logger';
import type { Dependencies } from '../dependencies';
import { DecryptionError } from '../encryption';
import { getParentProjectRef, PROJECTS } from '../firestore/collections';
import { processByProject } from '../firestore/process-by-project';
import { readDocument } from '../firestore/read';
import { getCollectionGroup, getDocumentRef, type DocumentRef } from '../firestore/references';
import { abandonTask } from './abandoned-tasks';
import { FIRST_RETRY_DELAY_MS, TASKS, type Task } from './task';
import type { TaskHandler } from './task-handler';

const MAX_RETRY_DELAY_MS = HOUR_MS;
/** About a day of retries. */
const MAX_RETRY_COUNT = 30;

async function runTask(
  dependencies: Dependencies,
  handlers: TaskHandler[],
  ref: DocumentRef<Task>,
  { type, payload }: Task,
): Promise<void> {
  const handler = handlers.find((candidate) => candidate.type === type);
  if (!handler) throw new Error(`Task type=${type} has no handler`);
  await handler.run({ ...dependencies, projectRef: getParentProjectRef(ref), payload });
  await ref.delete();
}

/** Handles the creation of a task document. */
export async function startTask(
  dependencies: Dependencies,
  handlers: TaskHandler[],
  { projectId, taskId }: { projectId: string; taskId: string },
  task: Task,
): Promise<void> {
  const ref = getDocumentRef(getDocumentRef(dependencies.db, PROJECTS, projectId), TASKS, taskId);
  if (!task.isDelayed) await runTask(dependencies, handlers, ref, task);
}

/** Schedules the next retry first, so that overlapping runs of `runDueTasks` do not both start the task. */
function claimTask({ db, clock }: Dependencies, ref: DocumentRef<Task>): Promise<boolean> {
  return db.runTransaction(async (transaction) => {
    const task = await readDocument(ref, transaction);
    if (!task || task.dueAt > clock.now()) return false;
    if (task.retryCount >= MAX_RETRY_COUNT) {
      logger.error('Task abandoned', { path: ref.path, type: task.type, retryCount: task.retryCount });
      abandonTask(transaction, task, clock.now());
      return false;
    }
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** task.retryCount, MAX_RETRY_DELAY_MS);
    transaction.update(ref, { dueAt: addMilliseconds(clock.now(), delayMs), retryCount: task.retryCount + 1 });
    return true;
  });
}

/** Starts delayed tasks, and retries those whose handler failed or whose instance died. */
export async function runDueTasks(dependencies: Dependencies, handlers: TaskHandler[]): Promise<void> {
  const { db, clock } = dependencies;
  const dueTasks = getCollectionGroup(db, TASKS).where('dueAt', '<=', clock.now());
  const options = { clock, concurrencyPerProject: 2, getCategory: (task: Task) => task.type };
  await processByProject(dueTasks.orderBy('dueAt'), options, async (task) => {
    if (!(await claimTask(dependencies, task.ref))) return;
    await runTask(dependencies, handlers, task.ref, task).catch(async (error: unknown) => {
      // This retry does not count, so the task outlasts a wrong ENCRYPTION_SECRET.
      if (error instanceof DecryptionError) await task.ref.update({ retryCount: task.retryCount });
      throw error;
    });
  });
}
