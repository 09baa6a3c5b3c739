import { defineMutation } from '../../infrastructure/operations/define-operation';
import { enqueueTask } from '../../infrastructure/tasks/task';
import { RESCHEDULE_WAIT_ALERTS } from '../alerts/tasks';

export const updateProject = defineMutation('updateProject', async (context) => {
  const { input, project, transaction } = context;
  const { projectId, ...changes } = input;
  transaction.update(project.ref, { ...changes, knowledgeVersion: project.knowledgeVersion + 1 });
  if (changes.waitThresholdMin !== undefined && changes.waitThresholdMin !== project.waitThresholdMin) {
    enqueueTask(context, RESCHEDULE_WAIT_ALERTS, {});
  }
});
