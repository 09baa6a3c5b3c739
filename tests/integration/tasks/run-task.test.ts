import { MINUTE_MS } from '@tafaddal/domain';
import { runDueTasks } from '@tafaddal/functions/src/infrastructure/tasks/run-task';
import { defineTask, enqueueTask } from '@tafaddal/functions/src/infrastructure/tasks/task';
import { defineTaskHandler } from '@tafaddal/functions/src/infrastructure/tasks/task-handler';
import { expect, it, vi } from 'vitest';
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

function runDueTasksAfter(durationMs, run) {
  server.clock.advance(durationMs);
  return runDueTasks(server.dependencies, [defineTaskHandler(EXAMPLE_TASK, run)]);
}

it('starts a delayed task once, after its delay', async () => {
  const run = vi.fn();
  await enqueueExample({}, { delayMs: 5 * MINUTE_MS });
  await server.runTasks();
  await runDueTasksAfter(4 * MINUTE_MS, run);
  expect(run).toHaveBeenCalledTimes(0);
  await runDueTasksAfter(MINUTE_MS, run);
  await runDueTasksAfter(10 * MINUTE_MS, run);
  expect(run).toHaveBeenCalledTimes(1);
});

it('retries a failed task and completes the others', async () => {
  await enqueueExample({ fails: true });
  await enqueueExample({ fails: false });
  const run = async ({ payload }) => {
    if (payload.fails) throw new Error('handler failed');
  };
  await expect(runDueTasksAfter(MINUTE_MS, run)).rejects.toThrow('1 documents failed');
  expect(await server.listTasks()).toMatchObject([{ payload: { fails: true }, retryCount: 1 }]);
  await runDueTasksAfter(MINUTE_MS, vi.fn());
  expect(await server.listTasks()).toEqual([]);
});
