import { DAY_MS, type Project } from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { DocumentRef } from '@server/infrastructure/firestore/references';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { getAttachmentStore, type NewAttachment } from './attachment-store';
import { DELETE_ATTACHMENT } from './tasks';

const UNCLAIMED_LIFETIME_MS = DAY_MS;

/** Stores a file that is deleted unless it is claimed. `authorize` runs in the transaction that creates its record. */
export function saveUpload(
  projectRef: DocumentRef<Project>,
  { attachmentId, ...upload }: Omit<NewAttachment, 'messageId'> & { attachmentId: string },
  authorize: (transaction: Transaction) => Promise<unknown>,
): Promise<void> {
  return getAttachmentStore(projectRef).save(attachmentId, { ...upload, messageId: null }, async (transaction) => {
    await authorize(transaction);
    const context = { transaction, project: { ref: projectRef }, now: upload.createdAt };
    enqueueTask(context, DELETE_ATTACHMENT, { attachmentId, unlessClaimed: true }, { delayMs: UNCLAIMED_LIFETIME_MS });
  });
}
