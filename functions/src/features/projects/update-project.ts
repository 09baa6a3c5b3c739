import { isTranslationPending, listPassages, mergePassageTranslations } from '@tafaddal/domain';
import { RESCHEDULE_WAIT_ALERTS } from '@server/features/alerts/tasks';
import { enqueueTranslations } from '@server/features/knowledge/tasks';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { auditProjectUpdate } from './audit-project-update';

export const updateProject = defineMutation('updateProject', async (context) => {
  const { input, project, transaction } = context;
  const { projectId, expectedRevision, ...changes } = input;
  if (changes.businessInfo !== undefined || changes.passageTranslations) {
    const { businessInfo = project.businessInfo } = changes;
    const passageTranslations = mergePassageTranslations({ ...project, businessInfo }, changes.passageTranslations);
    if (project.passageTranslations ?? changes.passageTranslations) Object.assign(changes, { passageTranslations });
    const pendingPassages = listPassages({ businessInfo, passageTranslations }).filter(isTranslationPending);
    enqueueTranslations(context, { passages: pendingPassages.map(({ answer }) => answer) });
  }
  const fields = reviseFields(project, changes, expectedRevision);
  transaction.update(project.ref, { ...fields, knowledgeVersion: project.knowledgeVersion + 1 });
  if (changes.currency !== undefined && changes.currency !== project.currency) {
    const previousCurrencies = [...new Set([...(project.previousCurrencies ?? []), project.currency])];
    transaction.update(project.ref, { previousCurrencies });
  }
  if (changes.waitThresholdMin !== undefined && changes.waitThresholdMin !== project.waitThresholdMin) {
    enqueueTask(context, RESCHEDULE_WAIT_ALERTS, {});
  }
  await auditProjectUpdate(context, { ...project, ...fields });
});
