import { systemClock } from '@tafaddal/functions/src/infrastructure/clock';
import { migrateDatabase } from '@tafaddal/functions/src/migration/migrate-database';
import { MIGRATION_STEPS } from '@tafaddal/functions/src/migration/migration-steps';
import { isIPv4 } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { createFunctionsBundler, DEV_FUNCTIONS_BUILD } from '../../scripts/bundle-functions';
import { runMain } from '../../scripts/run-main';
import { getLogDirectory } from '../paths';
import { getPortOffset } from '../port-offset';
import { getPorts, getStackUrls, LOOPBACK_HOST } from '../ports';
import { seedDatabase } from '../seed/seed-database';
import { createDevSettings } from '../settings';
import { openDevData } from './dev-data';
import { requestWebBundle, startMetro } from './metro';
import { assertEmulatorsInstalled, assertPortsAvailable } from './prerequisites';
import { ServiceGroup } from './service-group';
import { type Stack, startStack, warmUpFunctions } from './stack';
import { printEmulatorLine, printMail, printMetroLine, printSummary, runStep } from './terminal';

const JOB_INTERVAL_MS = 20_000;

const services = new ServiceGroup();

function getHost(): string {
  const host = process.env.TAFADDAL_HOST?.trim() || LOOPBACK_HOST;
  if (!isIPv4(host)) throw new Error(`TAFADDAL_HOST=${host} must be an IPv4 address of this computer`);
  return host;
}

async function startBackend(portOffset: number, host: string, flags: { reset?: boolean }): Promise<Stack> {
  const settings = createDevSettings(portOffset, host, process.env);
  const bundler = await createFunctionsBundler(DEV_FUNCTIONS_BUILD);
  await services.add({ stop: () => bundler.dispose() });
  await runStep('Building the functions', bundler.rebuild());
  await bundler.watch();

  const { emulatorDataDirectory, graphState, saveGraphState } = openDevData(portOffset, host, flags);
  const startingStack = startStack({
    portOffset,
    settings,
    graphState,
    dataDirectory: emulatorDataDirectory,
    functionsSource: DEV_FUNCTIONS_BUILD.outputDirectory,
    host: host === LOOPBACK_HOST ? host : '0.0.0.0',
    onMail: printMail,
    onOutputLine: printEmulatorLine,
  });
  const stack = await runStep('Starting the Firebase emulators', services.add(startingStack));
  await Promise.all([
    graphState
      ? runStep(
          'Restoring the data of the last run',
          migrateDatabase(
            { db: stack.db, clock: systemClock, settings },
            { steps: MIGRATION_STEPS, reportProgress: () => {} },
          ),
        )
      : runStep('Seeding a shop and a clinic', seedDatabase({ ...stack, ...stack.fakes, settings })),
    runStep('Loading the functions', warmUpFunctions(stack)),
  ]);
  // Added after seeding, so that an interrupted seed is discarded.
  await services.add({ stop: async () => saveGraphState(stack.fakes.graphApi.getState()) });
  return stack;
}

async function startApp(portOffset: number, host: string): Promise<{ exited: Promise<void> }> {
  const metro = await services.add(startMetro(portOffset, host, printMetroLine));
  await requestWebBundle(getStackUrls(portOffset).app);
  return metro;
}

async function runJobsPeriodically(stack: Stack): Promise<void> {
  for (;;) {
    await sleep(JOB_INTERVAL_MS);
    await stack.runScheduledJobs().catch((error: Error) => console.warn(`[jobs] ${error.message}`));
  }
}

async function runDev(): Promise<never> {
  const { values: flags } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const portOffset = getPortOffset('dev');
  const host = getHost();
  assertEmulatorsInstalled();
  await assertPortsAvailable(getPorts(portOffset));

  const [stack, metro] = await Promise.all([
    startBackend(portOffset, host, flags),
    runStep('Bundling the app, which takes a minute or two the first time', startApp(portOffset, host)),
  ]);
  printSummary(portOffset, host);
  void runJobsPeriodically(stack);

  const name = await Promise.race([stack.exited.then(() => 'The emulators'), metro.exited.then(() => 'Metro')]);
  throw new Error(`${name} exited unexpectedly. See the logs in ${getLogDirectory(portOffset)}`);
}

runMain(async () => {
  const interrupted = new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  try {
    await Promise.race([runDev(), interrupted.then(() => console.log('\nStopping…'))]);
  } finally {
    await services.stop();
  }
  process.exit(0);
});
