import type { Project } from '@tafaddal/domain';
import type { Dependencies } from '../dependencies';
import type { DocumentRef } from '../firestore/references';
import type { TaskDefinition } from './task';

export type TaskContext<Payload> = Dependencies & { projectRef: DocumentRef<Project>; payload: Payload };

export interface TaskHandler {
  type: string;
  run(context: TaskContext<object>): Promise<void>;
}

/** `run` must be idempotent: tasks are unordered, and one may run twice, even concurrently. Throwing retries it. */
export function defineTaskHandler<Payload extends object>(
  { type }: TaskDefinition<Payload>,
  run: (context: TaskContext<Payload>) => Promise<void>,
): TaskHandler {
  return { type, run };
}
