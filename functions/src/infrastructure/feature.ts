import type { Response } from 'express';
import type { DocumentData } from 'firebase-admin/firestore';
import type { HttpsOptions, Request } from 'firebase-functions/v2/https';
import type { Dependencies } from './dependencies';
import type { OperationHandler } from './operations/define-operation';
import type { TaskHandler } from './tasks/task-handler';

export interface HttpEndpoint {
  name: string;
  options?: Pick<HttpsOptions, 'cors' | 'memory' | 'concurrency'>;
  handle(dependencies: Dependencies, request: Request, response: Response): Promise<void>;
}

export interface ScheduledJob {
  name: string;
  /** A Cloud Scheduler expression. */
  schedule: string;
  run(dependencies: Dependencies): Promise<void>;
}

/** Reacts to a client's write. Work that follows a server write is a task. */
export interface UpdateTrigger {
  name: string;
  document: string;
  run(dependencies: Dependencies, change: { id: string; before: DocumentData; after: DocumentData }): Promise<void>;
}

/** The entry points of one feature. */
export interface Feature {
  operations?: OperationHandler[];
  endpoints?: HttpEndpoint[];
  tasks?: TaskHandler[];
  jobs?: ScheduledJob[];
  updateTriggers?: UpdateTrigger[];
}
