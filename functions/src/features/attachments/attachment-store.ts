import { OperationError, type Project } from '@tafaddal/domain';
import { GrpcStatus, type Transaction } from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import { getParentProjectRef } from '@server/infrastructure/firestore/collections';
import { hasGrpcStatus } from '@server/infrastructure/firestore/grpc-status';
import { readDocument, requireDocument, type Stored } from '@server/infrastructure/firestore/read';
import { defineCollection, getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { countStoredFile, requestStorage } from './storage-quota';

/** Leaves room for the document's name under Firestore's 1 MiB limit. */
const CHUNK_BYTES = 1_000_000;

export interface AttachmentRecord {
  /** `SAVED_REPLY_SCOPE` for a saved reply's file. */
  conversationId: string;
  /** Null until a message or a saved reply claims the upload. */
  messageId: string | null;
  /** Null for a file from a channel. */
  uploadedBy: string | null;
  mime: string;
  fileName: string | null;
  durationSeconds?: number;
  byteCount: number;
  sha256: string;
  /** False until every chunk is written. */
  isComplete: boolean;
  isDeleting?: boolean;
  /** Absent under schemaVersion 1. Null for a saved reply's file, which so matches no query for old files. */
  createdAt?: Date | null;
}

interface Chunk {
  bytes: Buffer;
}

export const ATTACHMENTS = defineCollection<AttachmentRecord>('attachments');
const CHUNKS = defineCollection<Chunk>('chunks');

export type NewAttachment = Omit<AttachmentRecord, 'byteCount' | 'sha256' | 'isComplete'> & {
  bytes: Buffer;
  createdAt: Date;
};

/** The files of one project. It authorizes nothing. */
export interface AttachmentStore {
  /**
   * Idempotent for the same bytes, and resumes an interrupted save. `onCreate` runs in the transaction that creates
   * the record, where it may read, write, or throw to refuse the file.
   */
  save(id: string, attachment: NewAttachment, onCreate?: (transaction: Transaction) => Promise<void>): Promise<void>;
  /** Throws `not_found` unless the file is complete and belongs to `conversationId`. */
  requireRecord(id: string, conversationId: string, transaction?: Transaction): Promise<Stored<AttachmentRecord>>;
  readBytes(record: Stored<AttachmentRecord>): Promise<Buffer>;
  delete(id: string, options?: { unlessClaimed: boolean }): Promise<void>;
}

function getChunkRefs(ref: DocumentRef<AttachmentRecord>, byteCount: number): DocumentRef<Chunk>[] {
  const length = Math.ceil(byteCount / CHUNK_BYTES);
  return Array.from({ length }, (_value, index) => getDocumentRef(ref, CHUNKS, String(index)));
}

/** Changes `createdAt`, and moves the file to that day's storage totals. */
export function setAttachmentDate(
  transaction: Transaction,
  record: Stored<AttachmentRecord>,
  createdAt: Date | null,
): void {
  const projectRef = getParentProjectRef(record.ref);
  transaction.update(record.ref, { createdAt });
  countStoredFile(transaction, projectRef, record, -1);
  countStoredFile(transaction, projectRef, { ...record, createdAt }, 1);
}

export function getAttachmentStore(projectRef: DocumentRef<Project>): AttachmentStore {
  const db = projectRef.firestore;
  return {
    // A commit holds at most 10 MiB, so the chunks follow their record; `delete` finds them even after a crash.
    async save(id, { bytes, ...fields }, onCreate) {
      const ref = getDocumentRef(projectRef, ATTACHMENTS, id);
      const sha256 = createHash('sha256').update(bytes).digest('hex');
      const isWithinQuota = await requestStorage(projectRef, bytes.length, fields.createdAt);
      const existingRecord = await db.runTransaction(async (transaction) => {
        const record = await readDocument(ref, transaction);
        if (record) return record;
        if (!isWithinQuota) {
          throw new OperationError(
            'attachment_storage_full',
            `byteCount=${bytes.length} exceeds the remaining quota of projectId=${projectRef.id}`,
          );
        }
        await onCreate?.(transaction);
        transaction.create(ref, { ...fields, byteCount: bytes.length, sha256, isComplete: false });
        countStoredFile(transaction, projectRef, { ...fields, byteCount: bytes.length }, 1);
        return null;
      });
      if (existingRecord) {
        if (existingRecord.sha256 !== sha256 || existingRecord.conversationId !== fields.conversationId) {
          throw new OperationError('invalid_input', `attachmentId=${id} already identifies another file`);
        }
        if (existingRecord.isDeleting) throw new OperationError('unavailable', `attachmentId=${id} is being deleted`);
        if (existingRecord.isComplete) return;
      }
      await Promise.all(
        getChunkRefs(ref, bytes.length).map((chunkRef, index) =>
          chunkRef.set({ bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES) }),
        ),
      );
      await ref.update({ isComplete: true }).catch(async (error: unknown) => {
        // The file was deleted while its chunks were being written.
        if (hasGrpcStatus(error, GrpcStatus.NOT_FOUND)) await db.recursiveDelete(ref);
        throw error;
      });
    },

    async requireRecord(id, conversationId, transaction) {
      const record = await readDocument(getDocumentRef(projectRef, ATTACHMENTS, id), transaction);
      if (record?.isComplete && record.conversationId === conversationId) return record;
      throw new OperationError('not_found', `attachmentId=${id} does not exist in conversationId=${conversationId}`);
    },

    async readBytes({ ref, byteCount }) {
      const chunks = await Promise.all(getChunkRefs(ref, byteCount).map((chunkRef) => requireDocument(chunkRef)));
      return Buffer.concat(chunks.map((chunk) => chunk.bytes));
    },

    async delete(id, options) {
      const ref = getDocumentRef(projectRef, ATTACHMENTS, id);
      const record = await db.runTransaction(async (transaction) => {
        const storedRecord = await readDocument(ref, transaction);
        if (!storedRecord || (options?.unlessClaimed && storedRecord.messageId !== null)) return null;
        transaction.update(ref, { isComplete: false, isDeleting: true });
        return storedRecord;
      });
      if (!record) return;
      // Deleted documents count towards a transaction's 10 MiB, which a file may exceed.
      await Promise.all(getChunkRefs(ref, record.byteCount).map((chunkRef) => chunkRef.delete()));
      await db.runTransaction(async (transaction) => {
        const currentRecord = await readDocument(ref, transaction);
        if (!currentRecord?.isDeleting) return;
        transaction.delete(ref);
        countStoredFile(transaction, projectRef, currentRecord, -1);
      });
    },
  };
}
