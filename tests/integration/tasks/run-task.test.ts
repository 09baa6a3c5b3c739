import { MINUTE_MS } from '@tafaddal/domain';
import { replayAbandonedTasks } from '@tafaddal/functions/src/infrastructure/tasks/abandoned-tasks';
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

it('runs the tasks of another project or type while 64 hang, and leaves the backlog to the next run', async () => {
  const OTHER_TASK = defineTask('other');
  const otherProject = await createTestProject(server);
  await server.db.runTransaction(async (transaction) => {
    const context = { transaction, project, now: server.clock.now() };
    for (let index = 0; index < 64; index++) enqueueTask(context, EXAMPLE_TASK, { hangs: true }, { delayMs: 1 });
    enqueueTask(context, OTHER_TASK, { name: 'other type' });
    enqueueTask({ ...context, project: otherProject }, EXAMPLE_TASK, { name: 'other project' });
  });
  let endHang;
  const hang = new Promise((resolve) => (endHang = resolve));
  const completedNames = new Set();
  const run = async ({ payload }) => (payload.hangs ? hang : completedNames.add(payload.name));
  server.clock.advance(MINUTE_MS);
  const job = runDueTasks(
    server.dependencies,
    [EXAMPLE_TASK, OTHER_TASK].map((task) => defineTaskHandler(task, run)),
  );
  await expect.poll(() => completedNames, { timeout: 20_000 }).toEqual(new Set(['other type', 'other project']));

  server.clock.advance(MINUTE_MS);
  endHang();
  await job;
  expect(await server.listTasks()).toHaveLength(62);
});

it('keeps an abandoned task, and runs it once after a replay', async () => {
  const run = vi.fn();
  await enqueueExample({ value: 1 });
  const [task] = await server.listTasks();
  await task.ref.update({ retryCount: 30 });
  await runDueTasksAfter(MINUTE_MS, run);
  expect([await server.listTasks(), run.mock.calls]).toEqual([[], []]);

  expect([await replayAbandonedTasks(server.dependencies), await replayAbandonedTasks(server.dependencies)]).toEqual([
    1, 0,
  ]);
  await runDueTasksAfter(MINUTE_MS, run);
  expect(run.mock.calls.map(([{ payload }]) => payload)).toEqual([{ value: 1 }]);
});
