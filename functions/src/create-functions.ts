import { FUNCTIONS_REGION, STANDALONE_OPERATIONS } from '@tafaddal/domain';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { onCall, onRequest, type CallableRequest, type HttpsFunction } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { basename } from 'node:path/posix';
import { HANDLERS } from './handlers';
import type { Dependencies } from './infrastructure/dependencies';
import { createConverter } from './infrastructure/firestore/converter';
import { getClientIp } from './infrastructure/http/client-ip';
import { runOperation } from './infrastructure/operations/run-operation';
import { startTask } from './infrastructure/tasks/run-task';
import type { Task } from './infrastructure/tasks/task';

/** Longer than the outbox's lease, because a callable sends messages too and gets no CPU after its timeout. */
const TIMEOUT_SECONDS = 300;
/** A new project's Cloud Run quota can refuse more. */
const MAX_INSTANCES = 10;

/** Returns every Cloud Function by its deployed name. `loadDependencies` runs once, on the first invocation. */
export function createFunctions(
  loadDependencies: () => Dependencies,
  { secrets = [] }: { secrets?: string[] } = {},
): Record<string, unknown> {
  let dependencies: Dependencies | undefined;
  const getDependencies = (): Dependencies => (dependencies ??= loadDependencies());
  const options = {
    region: FUNCTIONS_REGION,
    memory: '512MiB',
    timeoutSeconds: TIMEOUT_SECONDS,
    maxInstances: MAX_INSTANCES,
    secrets,
  } as const;
  // `runDueTasks` runs 2 downloads at once per project, and each may hold a 16 MB attachment.
  const backgroundOptions = { ...options, memory: '1GiB' } as const;
  // A task that finds no free instance waits for `runDueTasks`. 2 GiB is the most memory that needs only one CPU of quota.
  const taskOptions = { ...options, memory: '2GiB', concurrency: 32 } as const;

  const createCallable = (getName: (request: CallableRequest) => string): HttpsFunction =>
    onCall(options, (request) =>
      runOperation(getDependencies(), HANDLERS.operations, {
        name: getName(request),
        data: request.data,
        userId: request.auth?.uid ?? null,
        sessionVersion: request.auth?.token.sessionVersion,
        clientIp: getClientIp(request.rawRequest, getDependencies().settings),
      }),
    );

  const functions: Record<string, unknown> = {
    api: createCallable((request) => basename(request.rawRequest.path)),
    runTask: onDocumentCreated(
      { ...taskOptions, document: 'projects/{projectId}/tasks/{taskId}' },
      ({ data, params }) =>
        data && startTask(getDependencies(), HANDLERS.tasks, params, createConverter<Task>().fromFirestore(data)),
    ),
  };
  for (const name of STANDALONE_OPERATIONS) functions[name] = createCallable(() => name);
  for (const { name, options: endpointOptions, handle } of HANDLERS.endpoints) {
    functions[name] = onRequest({ ...options, ...endpointOptions }, (request, response) =>
      handle(getDependencies(), request, response),
    );
  }
  for (const { name, schedule, run } of HANDLERS.jobs) {
    functions[name] = onSchedule({ ...backgroundOptions, schedule }, () => run(getDependencies()));
  }
  for (const { name, document, run } of HANDLERS.updateTriggers) {
    functions[name] = onDocumentUpdated(
      { ...options, document, retry: true },
      ({ data }) =>
        data && run(getDependencies(), { id: data.after.id, before: data.before.data(), after: data.after.data() }),
    );
  }
  return functions;
}
