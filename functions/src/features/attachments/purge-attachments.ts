import pMap from 'p-map';
import { getParentProjectRef } from '@server/infrastructure/firestore/collections';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { readDocument, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { runExclusively } from '@server/infrastructure/run-exclusively';
import { enqueueTask, getTasksOfType } from '@server/infrastructure/tasks/task';
import { defineTaskHandler, type TaskContext } from '@server/infrastructure/tasks/task-handler';
import { ATTACHMENTS, getAttachmentStore, type AttachmentRecord } from './attachment-store';
import { readAttachmentMessage } from './message-attachments';
import { readStorageUsage, updateStorageLevel } from './storage-quota';
import { DOWNLOAD_ATTACHMENT, PURGE_ATTACHMENTS } from './tasks';

const PAGE_SIZE = 100;
const CONCURRENCY = 8;

/** The message changes first, so that a crash leaves none that points at missing bytes. */
async function purgeAttachment(record: Stored<AttachmentRecord>): Promise<void> {
  await runExclusively(`${record.conversationId}/${record.messageId}`, () =>
    record.ref.firestore.runTransaction(async (transaction) => {
      const message = await readAttachmentMessage(record, transaction);
      if (!message) return;
      const attachments = message.attachments.map((attachment) =>
        attachment.id === record.id ? { ...attachment, state: 'deleted' as const } : attachment,
      );
      transaction.update(message.ref, { attachments });
    }),
  );
  await getAttachmentStore(getParentProjectRef(record.ref)).delete(record.id);
}

/** Ends the backoff of the downloads that the quota refused. */
function resumeRefusedDownloads({ db, clock, projectRef }: TaskContext<object>): Promise<void> {
  return processDocuments(getTasksOfType(projectRef, DOWNLOAD_ATTACHMENT), ({ ref }) =>
    db.runTransaction(async (transaction) => {
      const task = await readDocument(ref, transaction);
      if (task?.retryCount === 0 && 'byteCount' in task.payload) transaction.update(ref, { dueAt: clock.now() });
    }),
  );
}

/** Deletes one page of files, oldest first, and enqueues itself for the next. */
export const purgeAttachments = defineTaskHandler(PURGE_ATTACHMENTS, async (context) => {
  const { db, clock, projectRef, payload } = context;
  const oldFiles = getCollection(projectRef, ATTACHMENTS).where('createdAt', '<', payload.createdBefore);
  const records = await readQuery(oldFiles.orderBy('createdAt').limit(PAGE_SIZE));
  await pMap(records, purgeAttachment, { concurrency: CONCURRENCY });

  const project = await readDocument(projectRef);
  if (!project) return;
  const now = clock.now();
  await updateStorageLevel(project, await readStorageUsage(project), now);
  if (records.length < PAGE_SIZE) return resumeRefusedDownloads(context);
  await db.runTransaction(async (transaction) =>
    enqueueTask({ transaction, project, now }, PURGE_ATTACHMENTS, payload),
  );
});
