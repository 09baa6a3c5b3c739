import { LIMITS } from '../limits';

const WARNING_FRACTION = 0.8;

/** The minimum ages by which an owner can delete files. */
export const FILE_AGES_DAYS = [365, 180, 90, 30] as const;
export type FileAgeDays = (typeof FILE_AGES_DAYS)[number];

/** At `full`, the largest file that a customer can send no longer fits. */
export type StorageLevel = 'normal' | 'warning' | 'full';

export interface StorageUsage {
  usedBytes: number;
  quotaBytes: number;
}

export interface OldFileTotals {
  olderThanDays: FileAgeDays;
  fileCount: number;
  byteCount: number;
}

export function getStorageLevel({ usedBytes, quotaBytes }: StorageUsage): StorageLevel {
  if (usedBytes < WARNING_FRACTION * quotaBytes) return 'normal';
  return usedBytes + LIMITS.incomingAttachmentBytes > quotaBytes ? 'full' : 'warning';
}
