import { MINUTE_MS } from '@tafaddal/domain';
import { expect, it, vi } from 'vitest';
import { runDueTasks } from '../../../functions/src/infrastructure/tasks/run-task';
import { defineTask, enqueueTask } from '../../../functions/src/infrastructure/tasks/task';
import { defineTaskHandler } from '../../../functions/src/infrastructure/tasks/task-handler';
import { createTestProject } from '../../support/test-project';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
const project = await createTestProject(server);
const EXAMPLE_TASK = defineTask('example');

function enqueueExample(payload, options?) {
  return server.db.runTransaction(async (transaction) =>
    enqueueTask({ transaction, project, now: server.clock.now() }, EXAMPLE_TASK, payload, options),
  );
}

function runAfter(durationMs, run) {
  server.clock.advance(durationMs);
  return runDueTasks(server.dependencies, [defineTaskHandler(EXAMPLE_TASK, run)]);
}

it('starts a delayed task once, after its delay', async () => {
  const run = vi.fn();
  await enqueueExample({}, { delayMs: 5 * MINUTE_MS });
  await server.runTasks();
  await runAfter(4 * MINUTE_MS, run);
  expect(run).toHaveBeenCalledTimes(0);
  await runAfter(MINUTE_MS, run);
  await runAfter(10 * MINUTE_MS, run);
  expect(run).toHaveBeenCalledTimes(1);
});

it('retries a failed task and completes the others', async () => {
  await enqueueExample({ fails: true });
  await enqueueExample({ fails: false });
  const run = async ({ payload }) => {
    if (payload.fails) throw new Error('handler failed');
  };
  await expect(runAfter(MINUTE_MS, run)).rejects.toThrow('1 documents failed');
  expect(await server.listTasks()).toMatchObject([{ payload: { fails: true }, retryCount: 1 }]);
  await runAfter(MINUTE_MS, vi.fn());
  expect(await server.listTasks()).toEqual([]);
});
