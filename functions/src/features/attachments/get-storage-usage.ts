import { countDocuments } from '@server/infrastructure/firestore/read';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { getTasksOfType } from '@server/infrastructure/tasks/task';
import { readOldFileTotals, readStorageUsage, updateStorageLevel } from './storage-quota';
import { PURGE_ATTACHMENTS } from './tasks';

export const getStorageUsage = defineProcedure('getStorageUsage', async ({ project, now }) => {
  const [usage, oldFiles, purgeCount] = await Promise.all([
    readStorageUsage(project),
    readOldFileTotals(project.ref, now),
    countDocuments(getTasksOfType(project.ref, PURGE_ATTACHMENTS)),
  ]);
  // The operator may have changed the quota since the last save.
  await updateStorageLevel(project, usage, now);
  return { ...usage, oldFiles, isDeleting: purgeCount > 0 };
});
