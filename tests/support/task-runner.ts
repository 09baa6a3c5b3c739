import { HANDLERS } from '@tafaddal/functions/src/handlers';
import type { Dependencies } from '@tafaddal/functions/src/infrastructure/dependencies';
import { getParentProjectRef } from '@tafaddal/functions/src/infrastructure/firestore/collections';
import { readQuery } from '@tafaddal/functions/src/infrastructure/firestore/read';
import { getCollectionGroup } from '@tafaddal/functions/src/infrastructure/firestore/references';
import { startTask } from '@tafaddal/functions/src/infrastructure/tasks/run-task';
import { TASKS } from '@tafaddal/functions/src/infrastructure/tasks/task';

/** Takes the role of the Firestore trigger, so that a test decides when and how often each task starts. */
export function createTaskRunner(dependencies: Dependencies) {
  const triggeredIds = new Set<string>();

  const listTasks = () => readQuery(getCollectionGroup(dependencies.db, TASKS));

  /** Delivers the trigger of one task. Calling it again delivers a duplicate. */
  function triggerTask(task) {
    triggeredIds.add(task.id);
    return startTask(
      dependencies,
      HANDLERS.tasks,
      { projectId: getParentProjectRef(task.ref).id, taskId: task.id },
      task,
    );
  }

  /** Triggers each new task, and those that they enqueue. It does not wait for tasks that another call triggered. */
  async function runTasks({ type }: { type?: string } = {}) {
    for (;;) {
      const tasks = (await listTasks()).filter(
        (task) => !triggeredIds.has(task.id) && task.type === (type ?? task.type),
      );
      if (tasks.length === 0) return;
      // Sequential, because the emulator takes seconds to resolve transactions that contend for a document.
      for (const task of tasks) if (!triggeredIds.has(task.id)) await triggerTask(task);
    }
  }

  const deleteTasks = async () => Promise.all((await listTasks()).map((task) => task.ref.delete()));

  return { listTasks, triggerTask, runTasks, deleteTasks };
}
