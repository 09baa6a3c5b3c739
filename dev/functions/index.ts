import { FUNCTIONS_REGION } from '@tafaddal/domain';
import { createDependencies } from '@tafaddal/functions/src/create-dependencies';
import { createFunctions } from '@tafaddal/functions/src/create-functions';
import { HANDLERS } from '@tafaddal/functions/src/handlers';
import type { Dependencies } from '@tafaddal/functions/src/infrastructure/dependencies';
import { onRequest } from 'firebase-functions/v2/https';
import { createConsoleClient } from '../console/console-client';
import { createFakePushGateway } from '../fakes/push-gateway';
import { registerAccountsOnConnect } from './register-accounts';

function createDevDependencies(): Dependencies {
  const { DEV_SETTINGS, DEV_CONSOLE_URL } = process.env;
  if (!DEV_SETTINGS || !DEV_CONSOLE_URL) throw new Error('DEV_SETTINGS and DEV_CONSOLE_URL must be set by startStack');
  const callConsole = createConsoleClient(DEV_CONSOLE_URL);
  const realDependencies = createDependencies(JSON.parse(DEV_SETTINGS));
  return {
    ...realDependencies,
    channelAdapters: registerAccountsOnConnect(realDependencies.channelAdapters, callConsole),
    // Each function has its own worker process, so the fake's state is kept by the dev console.
    pushGateway: {
      ...createFakePushGateway(),
      send: (userId, payload) => callConsole('sendPushNotification', { userId, payload }),
    },
  };
}

let dependencies: Dependencies | undefined;
const loadDependencies = (): Dependencies => (dependencies ??= createDevDependencies());

// The emulator never fires a schedule. `?name=` selects one job; without it all jobs run.
const runScheduledJobs = onRequest({ region: FUNCTIONS_REGION, timeoutSeconds: 300 }, async (request, response) => {
  const { name } = request.query;
  const jobs = HANDLERS.jobs.filter((job) => !name || job.name === name);
  for (const job of jobs) await job.run(loadDependencies());
  response.sendStatus(jobs.length > 0 ? 204 : 404);
});

export = { ...createFunctions(loadDependencies), runScheduledJobs };
