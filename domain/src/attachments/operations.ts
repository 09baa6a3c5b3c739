import * as z from 'zod';
import { defineOperation } from '../operations/definition';
import { FILE_AGES_DAYS, type OldFileTotals, type StorageUsage } from './storage';

export const attachmentsOperations = {
  getStorageUsage: defineOperation('owner', {}).withOutput<
    StorageUsage & { oldFiles: OldFileTotals[]; isDeleting: boolean }
  >(),
  /** Starts the deletion. The files' messages stay. */
  deleteOldAttachments: defineOperation('owner', { olderThanDays: z.literal(FILE_AGES_DAYS) }),
};
