import { getStorageLevel, LIMITS, type Project, type StorageUsage } from '@tafaddal/domain';
import { AggregateField, FieldValue, type Transaction } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';
import { requireDocument, type Stored } from '@server/infrastructure/firestore/read';
import {
  defineCollection,
  getCollection,
  getDocumentRef,
  type DocumentRef,
} from '@server/infrastructure/firestore/references';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { MAIL_STORAGE_WARNING } from './tasks';

/** The shards of a distributed counter, so that no document is written for every attachment of a project. */
const ATTACHMENT_USAGE = defineCollection<{ byteCount: number }>('attachmentUsage');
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

export function addStorageUsage(transaction: Transaction, projectRef: DocumentRef<Project>, byteDelta: number): void {
  const shardRef = getDocumentRef(projectRef, ATTACHMENT_USAGE, String(randomInt(SHARD_COUNT)));
  transaction.set(shardRef, { byteCount: FieldValue.increment(byteDelta) }, { merge: true });
}
