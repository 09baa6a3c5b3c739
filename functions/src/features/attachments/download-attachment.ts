import { DAY_MS, MINUTE_MS, OperationError, type Attachment } from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import * as logger from 'firebase-functions/logger';
import { DecryptionError } from '@server/infrastructure/encryption';
import { CHANNELS, CONVERSATIONS, MESSAGES } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { defineTaskHandler, type TaskContext } from '@server/infrastructure/tasks/task-handler';
import { readProviderConnection } from '@server/shared/channel-routes';
import { getAttachmentStore } from './attachment-store';
import { sniffMime } from './sniff-mime';
import { DOWNLOAD_ATTACHMENT, type AttachmentDownload } from './tasks';

/** How long WhatsApp keeps a received file. */
const MEDIA_LIFETIME_MS = 7 * DAY_MS;

function isDownloadDue(attachment: Attachment | undefined): attachment is Attachment {
  return attachment?.state === 'pending' || attachment?.state === 'token_expired';
}

async function copyFromProvider(
  context: TaskContext<AttachmentDownload>,
  { id, mime: declaredMime, fileName }: Attachment,
): Promise<Partial<Attachment>> {
  const { projectRef, clock } = context;
  const { channelId, conversationId, messageId, source, retryUntil } = context.payload;
  try {
    const channel = await readDocument(getDocumentRef(projectRef, CHANNELS, channelId));
    const connection = channel && (await readProviderConnection(context, channel));
    if (!connection) return { state: 'unavailable' };
    const download = await connection.adapter.downloadMedia(connection.credentials, source);
    if (download.state !== 'stored') return { state: download.state };
    const { bytes } = download;
    const mime = await sniffMime(bytes, declaredMime);
    await getAttachmentStore(projectRef).save(id, {
      conversationId,
      messageId,
      uploadedBy: null,
      mime,
      fileName,
      bytes,
    });
    return { state: 'stored', mime };
  } catch (error) {
    if (error instanceof DecryptionError) throw error;
    if (!(error instanceof OperationError) && clock.now() < retryUntil) throw error;
    logger.warn('Attachment download abandoned', { projectId: projectRef.id, attachmentId: id, cause: String(error) });
    return { state: 'unavailable' };
  }
}

export const downloadAttachment = defineTaskHandler(DOWNLOAD_ATTACHMENT, async (context) => {
  const { db, projectRef, clock } = context;
  const { attachmentId, channelId, conversationId, messageId } = context.payload;
  const messageRef = getDocumentRef(getDocumentRef(projectRef, CONVERSATIONS, conversationId), MESSAGES, messageId);
  const attachment = (await readDocument(messageRef))?.attachments.find(({ id }) => id === attachmentId);
  const changes = isDownloadDue(attachment) ? await copyFromProvider(context, attachment) : {};

  const isReferenced = await db.runTransaction(async (transaction) => {
    const message = await readDocument(messageRef, transaction);
    const index = message?.attachments.findIndex(({ id }) => id === attachmentId) ?? -1;
    const current = message?.attachments[index];
    if (!message || !isDownloadDue(current)) return index >= 0;

    const now = clock.now();
    const ageMs = now.getTime() - message.sentAt.getTime();
    const updated = { ...current, ...changes };
    if (updated.state === 'token_expired' && ageMs > MEDIA_LIFETIME_MS) updated.state = 'unavailable';
    transaction.update(messageRef, { attachments: message.attachments.with(index, updated) });
    if (updated.state === 'token_expired') {
      transaction.update(getDocumentRef(projectRef, CHANNELS, channelId), { lastError: 'token_expired' });
      const delayMs = Math.max(MINUTE_MS, ageMs / 10);
      const retryUntil = addMilliseconds(message.sentAt, MEDIA_LIFETIME_MS);
      enqueueTask(
        { transaction, project: { ref: projectRef }, now },
        DOWNLOAD_ATTACHMENT,
        { ...context.payload, retryUntil },
        { delayMs },
      );
    }
    return true;
  });
  // The customer deleted the message during the download.
  if (!isReferenced) await getAttachmentStore(projectRef).delete(attachmentId);
});
