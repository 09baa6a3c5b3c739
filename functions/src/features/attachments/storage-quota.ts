import { LIMITS, OperationError, type Project } from '@tafaddal/domain';
import { AggregateField, FieldValue, type Transaction } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';
import {
  defineCollection,
  getCollection,
  getDocumentRef,
  type DocumentRef,
} from '@server/infrastructure/firestore/references';

/** The shards of a distributed counter, so that no document is written for every attachment of a project. */
const ATTACHMENT_USAGE = defineCollection<{ byteCount: number }>('attachmentUsage');
const SHARD_COUNT = 16;

/** Locks no shard, so concurrent saves can exceed the quota by their own size. */
export async function assertStorageAvailable(projectRef: DocumentRef<Project>, byteCount: number): Promise<void> {
  const usage = getCollection(projectRef, ATTACHMENT_USAGE).aggregate({ usedBytes: AggregateField.sum('byteCount') });
  const { usedBytes } = (await usage.get()).data();
  if (usedBytes + byteCount > LIMITS.projectAttachmentBytes) {
    throw new OperationError(
      'attachment_storage_full',
      `usedBytes=${usedBytes} plus byteCount=${byteCount} exceeds limit=${LIMITS.projectAttachmentBytes}`,
    );
  }
}

export function addStorageUsage(transaction: Transaction, projectRef: DocumentRef<Project>, byteDelta: number): void {
  const shardRef = getDocumentRef(projectRef, ATTACHMENT_USAGE, String(randomInt(SHARD_COUNT)));
  transaction.set(shardRef, { byteCount: FieldValue.increment(byteDelta) }, { merge: true });
}
