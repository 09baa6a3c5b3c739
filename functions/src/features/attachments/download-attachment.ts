import { OperationError, type Attachment } from '@tafaddal/domain';
import * as logger from 'firebase-functions/logger';
import { CHANNELS, CONVERSATIONS, MESSAGES } from '../../infrastructure/firestore/collections';
import { readDocument } from '../../infrastructure/firestore/read';
import { getDocumentRef } from '../../infrastructure/firestore/references';
import { defineTaskHandler, type TaskContext } from '../../infrastructure/tasks/task-handler';
import { readProviderConnection } from '../channels/channel-routes';
import { getAttachmentStore } from './attachment-store';
import { sniffMime } from './sniff-mime';
import { DOWNLOAD_ATTACHMENT, type AttachmentDownload } from './tasks';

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
    if (!(error instanceof OperationError) && clock.now() < retryUntil) throw error;
    logger.warn('Attachment download abandoned', { projectId: projectRef.id, attachmentId: id, cause: String(error) });
    return { state: 'unavailable' };
  }
}

export const downloadAttachment = defineTaskHandler(DOWNLOAD_ATTACHMENT, async (context) => {
  const { db, projectRef } = context;
  const { attachmentId, conversationId, messageId } = context.payload;
  const messageRef = getDocumentRef(getDocumentRef(projectRef, CONVERSATIONS, conversationId), MESSAGES, messageId);
  const attachment = (await readDocument(messageRef))?.attachments.find(({ id }) => id === attachmentId);
  const changes = attachment?.state === 'pending' ? await copyFromProvider(context, attachment) : {};

  const isReferenced = await db.runTransaction(async (transaction) => {
    const attachments = (await readDocument(messageRef, transaction))?.attachments ?? [];
    const index = attachments.findIndex(({ id }) => id === attachmentId);
    const current = attachments[index];
    if (current?.state === 'pending') {
      transaction.update(messageRef, { attachments: attachments.with(index, { ...current, ...changes }) });
    }
    return current !== undefined;
  });
  // The customer deleted the message during the download.
  if (!isReferenced) await getAttachmentStore(projectRef).delete(attachmentId);
});
