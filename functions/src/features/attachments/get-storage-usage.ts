import { FILE_AGES_DAYS, type FileAgeDays, type OldFileTotals } from '@tafaddal/domain';
import { subDays } from 'date-fns/subDays';
import { AggregateField } from 'firebase-admin/firestore';
import { countDocuments } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { getTasksOfType } from '@server/infrastructure/tasks/task';
import { ATTACHMENTS } from './attachment-store';
import { readStorageUsage, updateStorageLevel } from './storage-quota';
import { PURGE_ATTACHMENTS } from './tasks';

const TOTALS = { fileCount: AggregateField.count(), byteCount: AggregateField.sum('byteCount') };

export const getStorageUsage = defineProcedure('getStorageUsage', async ({ project, now }) => {
  async function readOldFileTotals(olderThanDays: FileAgeDays): Promise<OldFileTotals> {
    const files = getCollection(project.ref, ATTACHMENTS).where('createdAt', '<', subDays(now, olderThanDays));
    return { olderThanDays, ...(await files.aggregate(TOTALS).get()).data() };
  }

  const [usage, oldFiles, purgeCount] = await Promise.all([
    readStorageUsage(project),
    Promise.all(FILE_AGES_DAYS.map(readOldFileTotals)),
    countDocuments(getTasksOfType(project.ref, PURGE_ATTACHMENTS)),
  ]);
  // The operator may have changed the quota since the last save.
  await updateStorageLevel(project, usage, now);
  return { ...usage, oldFiles, isDeleting: purgeCount > 0 };
});
