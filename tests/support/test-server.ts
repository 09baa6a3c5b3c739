import { startFakeAiService } from '@tafaddal/dev/fakes/ai/ai-service';
import { postWebhook, startFakeGraphApi } from '@tafaddal/dev/fakes/graph/graph-api';
import { getFakeMetaSettings } from '@tafaddal/dev/fakes/graph/meta-app';
import { createFakePushGateway } from '@tafaddal/dev/fakes/push-gateway';
import { startFakeSmtpServer } from '@tafaddal/dev/fakes/smtp-server';
import { startHttpServer } from '@tafaddal/dev/http-server';
import { DEV_PROJECT_ID } from '@tafaddal/dev/ports';
import type { OperationName, OperationOutput } from '@tafaddal/domain';
import { createDependencies } from '@tafaddal/functions/src/create-dependencies';
import { HANDLERS } from '@tafaddal/functions/src/handlers';
import { runOperation } from '@tafaddal/functions/src/infrastructure/operations/run-operation';
import { parseSettings } from '@tafaddal/functions/src/infrastructure/settings';
import express from 'express';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, expect, vi } from 'vitest';
import { recordMissingIndexes } from './indexes/record-missing-indexes';
import { createTaskRunner } from './task-runner';
import { createTestClock } from './test-clock';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Parses bodies as the Cloud Functions runtime does. */
function createFunctionsApp() {
  const options = { limit: '32mb', verify: (request, _response, rawBody) => Object.assign(request, { rawBody }) };
  return express().use(
    express.json(options),
    express.text(options),
    express.urlencoded(options),
    express.raw({ ...options, type: '*/*' }),
  );
}

/**
 * Runs the functions in this process with their real adapters, against the fakes and a Firestore project of their own.
 * Call it at the top level of a test file. Tasks and jobs run only when a test runs them. After each test the fakes
 * and the clock are reset and pending tasks are dropped; other documents remain. The file fails if the server ran a
 * query that has no index.
 */
export async function startTestServer(settingOverrides: Record<string, string> = {}) {
  const clock = createTestClock();
  const app = createFunctionsApp();
  const httpServer = await startHttpServer(app);
  const aiService = await startFakeAiService();
  const smtpServer = await startFakeSmtpServer();
  const pushGateway = createFakePushGateway();
  const graphApi = await startFakeGraphApi({
    getNow: clock.now,
    deliverWebhook: (webhook) => postWebhook(`${httpServer.url}/channelWebhook`, webhook),
  });

  const settings = parseSettings({
    AI_BASE_URL: aiService.url,
    AI_API_KEY: 'test-key',
    AI_MODEL: 'test-model',
    AI_PROVIDER_NAME: 'Example AI',
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Tafaddal <no-reply@example.com>',
    FUNCTIONS_URL: httpServer.url,
    APP_URL: 'https://app.example.com',
    SIGNING_SECRET: 'signing-secret-for-tests',
    ENCRYPTION_SECRET: 'encryption-secret-for-tests',
    ...getFakeMetaSettings(graphApi.url),
    ...settingOverrides,
  });
  // The Auth emulator signs users in to its default project only.
  const authApp = initializeApp({ projectId: DEV_PROJECT_ID }, randomUUID());
  const firebaseProjectId = `demo-${randomUUID().slice(0, 13)}`;
  // The tests have their own client, because their queries need no index.
  const firestoreApps = [randomUUID(), randomUUID()].map((name) =>
    initializeApp({ projectId: firebaseProjectId }, name),
  );
  const [db, serverDb] = firestoreApps.map((firestoreApp) => getFirestore(firestoreApp));
  const missingIndexes = recordMissingIndexes(serverDb);
  const dependencies = {
    ...createDependencies(settings, { db: serverDb, auth: getAuth(authApp), clock }),
    pushGateway,
  };
  for (const { name, handle } of HANDLERS.endpoints) {
    app.use(`/${name}`, (request, response) => handle(dependencies, request, response));
  }
  const taskRunner = createTaskRunner(dependencies);

  afterEach(async () => {
    await graphApi.waitForWebhooks();
    await taskRunner.deleteTasks();
    for (const resettable of [clock, aiService, graphApi, smtpServer, pushGateway]) resettable.reset();
  });
  afterAll(async () => {
    vi.restoreAllMocks();
    await Promise.all([httpServer, aiService, graphApi, smtpServer].map((server) => server.stop()));
    await Promise.all([authApp, ...firestoreApps].map(deleteApp));
    expect([...missingIndexes], 'indexes missing from firestore.indexes.json').toEqual([]);
  });

  return {
    url: httpServer.url,
    firebaseProjectId,
    dependencies,
    db,
    clock,
    aiService,
    graphApi,
    smtpServer,
    pushGateway,
    ...taskRunner,
    /** Rejects with `{ code, details: { reason } }`, as the callable protocol reports a refusal. */
    call: <Name extends OperationName>(
      name: Name,
      data: object,
      { userId = null, sessionVersion = 0, clientIp = randomUUID() } = {},
    ) =>
      runOperation(dependencies, HANDLERS.operations, { name, data, userId, sessionVersion, clientIp }) as Promise<
        OperationOutput<Name>
      >,
    runJob: (jobName: string) => HANDLERS.jobs.find(({ name }) => name === jobName).run(dependencies),
  };
}
