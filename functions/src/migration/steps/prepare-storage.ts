import { LIMITS } from '@tafaddal/domain';
import { FieldPath } from 'firebase-admin/firestore';
import { ATTACHMENTS, setAttachmentDate } from '@server/features/attachments/attachment-store';
import { readAttachmentMessage } from '@server/features/attachments/message-attachments';
import { getCollection } from '@server/infrastructure/firestore/references';
import { defineMigrationStep } from '../migration-step';

export const writeStorageQuota = defineMigrationStep({
  name: 'Write the storage quota',
  createQuery: ({ project }) => project.ref.parent.where(FieldPath.documentId(), '==', project.id),
  isOutdated: ({ limits }) => limits.storageBytes === undefined,
  migrateDocument: ({ transaction }, { ref }) =>
    transaction.update(ref, 'limits.storageBytes', LIMITS.projectAttachmentBytes),
});

export const dateAttachments = defineMigrationStep({
  name: 'Date the stored files',
  createQuery: ({ project }) => getCollection(project.ref, ATTACHMENTS),
  isOutdated: ({ createdAt }) => createdAt === undefined,
  async migrateDocument({ transaction, now }, record) {
    const message = await readAttachmentMessage(record, transaction);
    setAttachmentDate(transaction, record, message?.sentAt ?? now);
  },
});
