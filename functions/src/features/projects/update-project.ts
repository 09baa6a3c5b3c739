import { RESCHEDULE_WAIT_ALERTS } from '@server/features/alerts/tasks';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { enqueueTask } from '@server/infrastructure/tasks/task';

export const updateProject = defineMutation('updateProject', async (context) => {
  const { input, project, transaction } = context;
  const { projectId, expectedRevision, ...changes } = input;
  const fields = reviseFields(project, changes, expectedRevision);
  transaction.update(project.ref, { ...fields, knowledgeVersion: project.knowledgeVersion + 1 });
  if (changes.waitThresholdMin !== undefined && changes.waitThresholdMin !== project.waitThresholdMin) {
    enqueueTask(context, RESCHEDULE_WAIT_ALERTS, {});
  }
});
