import { BENCH_PORT_OFFSET, runWithStack } from '@tafaddal/dev/harness/bench-stack';
import { printTable } from '@tafaddal/dev/harness/report';
import { INSTRUMENTED_FUNCTIONS_BUILD } from '@tafaddal/dev/harness/rpc-log';
import { waitUntil } from '@tafaddal/dev/harness/wait-until';
import { runStep } from '@tafaddal/dev/launcher/terminal';
import { getLogDirectory } from '@tafaddal/dev/paths';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import pMap from 'p-map';
import { runMain } from '../../scripts/run-main';
import { runCustomerSession } from './customer-session';
import { injectServiceFaults, killActiveWorker, removeEmployee, withdrawConsentTemporarily } from './faults';
import { INVARIANTS, readFinalState } from './invariants';
import { createSoakProject, type SoakProject, WAIT_THRESHOLD_MS } from './soak-project';
import { createSoakRun, createTag, retryRequest, type SoakRun } from './soak-run';

const CUSTOMERS_PER_PROJECT = 50;
const MESSAGES_PER_CUSTOMER = 10;
const CUSTOMER_CONCURRENCY = 20;
const CUSTOMERS_PER_KILL = 25;
const JOB_INTERVAL_MS = 20_000;
const DRAIN_TIMEOUT_MS = 10 * 60_000;
const SECONDS_PER_DAY = 86_400;

/** Applied to each project in this order, at seeded points of the run. */
const PROJECT_FAULTS = [withdrawConsentTemporarily, removeEmployee, withdrawConsentTemporarily];

const listIndexes = (length: number) => Array.from({ length }, (_, index) => index);

async function generateLoad(run: SoakRun, projects: SoakProject[], customerCount: number) {
  const projectsByTag = new Map<string, SoakProject>();
  const faultQueues = projects.map(() => Promise.resolve());
  injectServiceFaults(run, projectsByTag);

  function startDueFaults(customerIndex: number) {
    if (customerIndex % CUSTOMERS_PER_KILL === 0) killActiveWorker(run);
    for (const [projectIndex, project] of projects.entries()) {
      for (const [faultIndex, applyFault] of PROJECT_FAULTS.entries()) {
        const progress =
          (faultIndex + run.getRandom(`fault/${projectIndex}/${faultIndex}`)) / (PROJECT_FAULTS.length + 1);
        if (Math.floor(progress * customerCount) !== customerIndex) continue;
        faultQueues[projectIndex] = faultQueues[projectIndex].then(() => applyFault(run, project));
      }
    }
  }

  async function runCustomer(customerIndex: number) {
    const project = projects[customerIndex % projects.length];
    const tags = listIndexes(MESSAGES_PER_CUSTOMER).map((index) =>
      createTag(customerIndex * MESSAGES_PER_CUSTOMER + index),
    );
    for (const tag of tags) projectsByTag.set(tag, project);
    await runCustomerSession(run, project, tags);
    startDueFaults(customerIndex);
  }

  await pMap(listIndexes(customerCount), runCustomer, { concurrency: CUSTOMER_CONCURRENCY });
  await Promise.all([...faultQueues, run.graphApi.waitForWebhooks()]);
}

/** Runs the scheduled jobs periodically until `work` is done. */
async function runJobsDuring({ runScheduledJobs }: SoakRun, work: Promise<void>) {
  const isDone = work.then(() => true);
  while (!(await Promise.race([isDone, sleep(JOB_INTERVAL_MS)]))) await retryRequest(runScheduledJobs);
}

/** The work of a killed worker resumes only when its task is due or its lease expires, which takes minutes. */
function waitUntilDrained({ stack, graphApi, runScheduledJobs }: SoakRun) {
  const isEmpty = async (collectionId: string) => (await stack.db.collectionGroup(collectionId).limit(1).get()).empty;
  async function isDrained() {
    await runScheduledJobs();
    await graphApi.waitForWebhooks();
    return (await isEmpty('outboxes')) && (await isEmpty('tasks'));
  }
  return waitUntil('no outbox or task is left', isDrained, { intervalMs: 5000, timeoutMs: DRAIN_TIMEOUT_MS });
}

async function runSoak(run: SoakRun, customerCount: number) {
  const projectIndexes = listIndexes(Math.ceil(customerCount / CUSTOMERS_PER_PROJECT));
  const projects = await runStep(
    'Creating the projects',
    pMap(projectIndexes, () => createSoakProject(run), { concurrency: 2 }),
  );
  const messageCount = customerCount * MESSAGES_PER_CUSTOMER;
  const startTime = performance.now();
  await runStep(`Posting ${messageCount} messages`, runJobsDuring(run, generateLoad(run, projects, customerCount)));
  const durationSeconds = (performance.now() - startTime) / 1000;
  await runStep('Waiting for the threshold', runJobsDuring(run, sleep(WAIT_THRESHOLD_MS)));
  await runStep('Waiting for retries', waitUntilDrained(run).then(run.graphApi.waitForWebhooks));
  const states = await pMap(projects, (project) => readFinalState(run, project), { concurrency: 1 });
  for (const project of projects) project.stopListening();

  const conversationCount = states.reduce((sum, { analytics }) => sum + analytics.conversations.current, 0);
  const totals = {
    'Customer messages': messageCount,
    Customers: customerCount,
    'Conversations opened': conversationCount,
    'Wait alerts': states.flatMap(({ alerts }) => alerts).length,
  };
  await printTable(
    'Events',
    Object.entries(run.eventCounts)
      .sort()
      .map(([Event, Count]) => ({ Event, Count })),
  );
  await printTable(
    `Rate over ${Math.round(durationSeconds)} s`,
    Object.entries(totals).map(([Measure, Count]) => ({
      Measure,
      Count,
      'Per day': Math.round((Count / durationSeconds) * SECONDS_PER_DAY),
    })),
  );

  const results = Object.entries(INVARIANTS).map(([name, check]) => ({
    name,
    violations: states.flatMap((state) => [...check(state)]),
  }));
  await printTable(
    'Invariants',
    results.map(({ name, violations }) => ({ Invariant: name, Violations: violations.length })),
  );
  const violations = results.flatMap((result) => result.violations);
  if (violations.length === 0) return;
  const stateFile = path.join(getLogDirectory(BENCH_PORT_OFFSET), 'soak-state.json');
  await writeFile(
    stateFile,
    JSON.stringify(states, (key, value) => (key === 'ref' ? value.path : value)),
  );
  throw new Error(`${violations.join('\n')}\nThe final state is in ${stateFile}`);
}

runMain(async () => {
  const { customers, seed } = parseArgs({
    options: { customers: { type: 'string', default: '500' }, seed: { type: 'string', default: '1' } },
  }).values;
  if (!/^[1-9]\d*$/.test(customers)) throw new Error(`--customers=${customers} must be a positive integer`);
  await runWithStack((stack) => runSoak(createSoakRun(stack, seed), Number(customers)), {
    build: { ...INSTRUMENTED_FUNCTIONS_BUILD, entryPoint: 'tests/soak/soak-functions.ts' },
    // Requests that wait for a killed worker's locks would otherwise block all others.
    invocationLimit: 12,
  });
  process.exit(0);
});
