import {
  CHANNEL_CAPABILITIES,
  getMediaType,
  HOUR_MS,
  MINUTE_MS,
  OperationError,
  type Attachment,
  type Channel,
} from '@tafaddal/domain';
import * as logger from 'firebase-functions/logger';
import { ProviderError } from '@server/infrastructure/channels/provider-error';
import { CHANNELS, CONVERSATIONS, MESSAGES } from '@server/infrastructure/firestore/collections';
import { readDocument, readDocuments, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { defineTaskHandler, type TaskContext } from '@server/infrastructure/tasks/task-handler';
import { readProviderConnection } from '@server/shared/channel-routes';
import { getAttachmentStore } from './attachment-store';
import { readAudioMetadata } from './read-audio-metadata';
import { sniffMime } from './sniff-mime';
import { requestStorage } from './storage-quota';
import { DOWNLOAD_ATTACHMENT, type AttachmentDownload } from './tasks';

const DUE_STATES: Attachment['state'][] = ['pending', 'delayed', 'token_expired', 'storage_full'];

type DownloadResult = Partial<Attachment> & Pick<AttachmentDownload, 'byteCount'>;

async function copyFromProvider(
  context: TaskContext<AttachmentDownload>,
  channel: Stored<Channel> | null,
  { id, mime: declaredMime, fileName }: Attachment,
): Promise<DownloadResult> {
  const { projectRef, clock } = context;
  const { conversationId, messageId, source, byteCount } = context.payload;
  if (byteCount && !(await requestStorage(projectRef, byteCount, clock.now()))) return { state: 'storage_full' };
  const connection = channel && (await readProviderConnection(context, channel));
  if (!connection) return { state: 'delayed' };
  const download = await connection.adapter.downloadMedia(connection.credentials, source).catch((error: unknown) => {
    if (!(error instanceof ProviderError)) throw error;
    logger.warn('Attachment download failed', { projectId: projectRef.id, attachmentId: id, cause: error.message });
    return { state: 'delayed' } as const;
  });
  if (download.state !== 'stored') return { state: download.state };

  const { bytes } = download;
  const mime = await sniffMime(bytes, declaredMime);
  const audio = getMediaType(mime) === 'audio' && (await readAudioMetadata(bytes));
  const file = { conversationId, messageId, uploadedBy: null, mime, fileName, bytes, createdAt: clock.now() };
  try {
    await getAttachmentStore(projectRef).save(id, file);
    return { state: 'stored', mime, ...(audio && { durationSeconds: audio.durationSeconds }) };
  } catch (error) {
    if (!(error instanceof OperationError)) throw error;
    if (error.reason === 'attachment_storage_full') return { state: 'storage_full', byteCount: bytes.length };
    return { state: 'unavailable' };
  }
}

export const downloadAttachment = defineTaskHandler(DOWNLOAD_ATTACHMENT, async (context) => {
  const { db, projectRef, clock, payload } = context;
  const { attachmentId, channelId, conversationId, messageId } = payload;
  const messageRef = getDocumentRef(getDocumentRef(projectRef, CONVERSATIONS, conversationId), MESSAGES, messageId);
  const channelRef = getDocumentRef(projectRef, CHANNELS, channelId);
  const [initialMessage, channel] = await readDocuments([messageRef, channelRef]);
  const attachment = initialMessage?.attachments.find(({ id }) => id === attachmentId);
  const { byteCount, ...changes }: DownloadResult =
    attachment && DUE_STATES.includes(attachment.state) ? await copyFromProvider(context, channel, attachment) : {};
  const lifetimeMs = channel ? CHANNEL_CAPABILITIES[channel.kind].mediaLifetimeMs : 0;

  const isReferenced = await db.runTransaction(async (transaction) => {
    const message = await readDocument(messageRef, transaction);
    const index = message?.attachments.findIndex(({ id }) => id === attachmentId) ?? -1;
    const current = message?.attachments[index];
    if (!message || !current || !DUE_STATES.includes(current.state)) return index >= 0;

    const now = clock.now();
    const ageMs = now.getTime() - message.sentAt.getTime();
    const updated = { ...current, ...changes };
    if (DUE_STATES.includes(updated.state) && ageMs >= lifetimeMs) updated.state = 'unavailable';
    transaction.update(messageRef, { attachments: message.attachments.with(index, updated) });
    if (updated.state === 'token_expired') transaction.update(channelRef, { lastError: 'token_expired' });
    if (DUE_STATES.includes(updated.state)) {
      const delayMs = Math.min(Math.max(MINUTE_MS, ageMs / 10), HOUR_MS);
      const nextPayload = { ...payload, ...(byteCount && { byteCount }) };
      enqueueTask({ transaction, project: { ref: projectRef }, now }, DOWNLOAD_ATTACHMENT, nextPayload, { delayMs });
    }
    return true;
  });
  // The customer deleted the message during the download.
  if (!isReferenced) await getAttachmentStore(projectRef).delete(attachmentId);
});
