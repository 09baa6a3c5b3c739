import {
  DAY_MS,
  FILE_AGES_DAYS,
  getStorageLevel,
  LIMITS,
  type FileAgeDays,
  type OldFileTotals,
  type Project,
  type StorageUsage,
} from '@tafaddal/domain';
import { AggregateField, FieldValue, type Transaction } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';
import { readQuery, requireDocument, type Stored } from '@server/infrastructure/firestore/read';
import {
  defineCollection,
  getCollection,
  getDocumentRef,
  type DocumentRef,
} from '@server/infrastructure/firestore/references';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { MAIL_STORAGE_WARNING } from './tasks';

interface UsageShard {
  byteCount?: number;
  /** Keyed by `getEpochDay` of the files' `createdAt`. */
  totalsByDay?: Record<string, { fileCount: number; byteCount: number }>;
}

interface CountedFile {
  byteCount: number;
  createdAt?: Date | null;
}

/** The shards of a distributed counter, so that no document is written for every attachment of a project. */
const ATTACHMENT_USAGE = defineCollection<UsageShard>('attachmentUsage');
const SHARD_COUNT = 16;

/** Locks no shard, so concurrent saves can exceed the quota by their own size. */
export async function readStorageUsage(project: Stored<Project>): Promise<StorageUsage> {
  const usage = getCollection(project.ref, ATTACHMENT_USAGE).aggregate({ usedBytes: AggregateField.sum('byteCount') });
  const { usedBytes } = (await usage.get()).data();
  return { usedBytes, quotaBytes: project.limits.storageBytes ?? LIMITS.projectAttachmentBytes };
}

/** Writes the project only if its `storageLevel` changes, and warns the owner if it rises. */
export async function updateStorageLevel(project: Stored<Project>, usage: StorageUsage, now: Date): Promise<void> {
  const storageLevel = getStorageLevel(usage);
  if (storageLevel === (project.storageLevel ?? 'normal')) return;
  await project.ref.firestore.runTransaction(async (transaction) => {
    const previousLevel = (await requireDocument(project.ref, transaction)).storageLevel ?? 'normal';
    if (storageLevel === previousLevel) return;
    transaction.update(project.ref, { storageLevel });
    const hasRisen = previousLevel === 'normal' || storageLevel === 'full';
    if (hasRisen) enqueueTask({ transaction, project, now }, MAIL_STORAGE_WARNING, { storageLevel });
  });
}

/** Returns whether `byteCount` more bytes fit in the quota, and updates `storageLevel` as if they were stored. */
export async function requestStorage(projectRef: DocumentRef<Project>, byteCount: number, now: Date): Promise<boolean> {
  const project = await requireDocument(projectRef);
  const usage = await readStorageUsage(project);
  usage.usedBytes += byteCount;
  await updateStorageLevel(project, usage, now);
  return usage.usedBytes <= usage.quotaBytes;
}

function getEpochDay(instant: Date): number {
  return Math.floor(instant.getTime() / DAY_MS);
}

/** The start of a UTC day, so that `totalsByDay` counts exactly the files that were created before it. */
export function getAgeCutoff(now: Date, olderThanDays: FileAgeDays): Date {
  return new Date((getEpochDay(now) - olderThanDays) * DAY_MS);
}

export async function readOldFileTotals(projectRef: DocumentRef<Project>, now: Date): Promise<OldFileTotals[]> {
  const shards = await readQuery(getCollection(projectRef, ATTACHMENT_USAGE));
  const dayTotals = shards.flatMap(({ totalsByDay = {} }) => Object.entries(totalsByDay));
  return FILE_AGES_DAYS.map((olderThanDays) => {
    const cutoffDay = getEpochDay(getAgeCutoff(now, olderThanDays));
    const oldTotals = dayTotals.flatMap(([day, totals]) => (Number(day) < cutoffDay ? totals : []));
    return {
      olderThanDays,
      fileCount: oldTotals.reduce((sum, { fileCount }) => sum + fileCount, 0),
      byteCount: oldTotals.reduce((sum, { byteCount }) => sum + byteCount, 0),
    };
  });
}

/** `sign` is 1 for a saved file, and -1 for a deleted one. */
export function countStoredFile(
  transaction: Transaction,
  projectRef: DocumentRef<Project>,
  { byteCount, createdAt }: CountedFile,
  sign: 1 | -1,
): void {
  const shardRef = getDocumentRef(projectRef, ATTACHMENT_USAGE, String(randomInt(SHARD_COUNT)));
  const totals = { fileCount: FieldValue.increment(sign), byteCount: FieldValue.increment(sign * byteCount) };
  const dayFields = createdAt && { totalsByDay: { [getEpochDay(createdAt)]: totals } };
  transaction.set(shardRef, { byteCount: totals.byteCount, ...dayFields }, { merge: true });
}
