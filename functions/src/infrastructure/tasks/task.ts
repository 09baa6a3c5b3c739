import { MINUTE_MS, type Project } from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { defineCollection, getCollection, getDocumentRef, type DocumentRef } from '../firestore/references';

export const FIRST_RETRY_DELAY_MS = MINUTE_MS;

/** Work that follows a commit. The document exists until its handler succeeds. */
export interface Task {
  type: string;
  payload: object;
  /** If false, the task starts when it is created. */
  isDelayed: boolean;
  /** When `runDueTasks` starts or retries it. */
  dueAt: Date;
  retryCount: number;
}

export const TASKS = defineCollection<Task>('tasks');

export interface TaskDefinition<Payload extends object> {
  type: string;
  /** Type-level only; never set at run time. */
  payload?: Payload;
}

/** Declared apart from its handler, so that two features can enqueue each other's tasks without an import cycle. */
export function defineTask<Payload extends object>(type: string): TaskDefinition<Payload> {
  return { type };
}

/** The task runs at least once if `transaction` commits, and never otherwise. A delay may be a minute longer. */
export function enqueueTask<Payload extends object>(
  { transaction, project, now }: { transaction: Transaction; project: { ref: DocumentRef<Project> }; now: Date },
  { type }: TaskDefinition<Payload>,
  payload: NoInfer<Payload>,
  { delayMs = 0 }: { delayMs?: number } = {},
): void {
  transaction.create(getDocumentRef(project.ref, TASKS), {
    type,
    payload,
    isDelayed: delayMs > 0,
    dueAt: addMilliseconds(now, delayMs || FIRST_RETRY_DELAY_MS),
    retryCount: 0,
  });
}

export function getTasksOfType(projectRef: DocumentRef<Project>, { type }: TaskDefinition<object>): Query<Task, Task> {
  return getCollection(projectRef, TASKS).where('type', '==', type);
}
