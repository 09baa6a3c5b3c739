import type { StorageLevel } from '@tafaddal/domain';
import { defineTask } from '@server/infrastructure/tasks/task';

export interface AttachmentDownload {
  attachmentId: string;
  channelId: string;
  conversationId: string;
  messageId: string;
  source: string;
  /** Set once the quota has refused the file, so that it is fetched again only when it fits. */
  byteCount?: number;
}

export const DOWNLOAD_ATTACHMENT = defineTask<AttachmentDownload>('downloadAttachment');
export const DELETE_ATTACHMENT = defineTask<{ attachmentId: string; unlessClaimed: boolean }>('deleteAttachment');
export const PURGE_ATTACHMENTS = defineTask<{ createdBefore: Date }>('purgeAttachments');
export const MAIL_STORAGE_WARNING = defineTask<{ storageLevel: StorageLevel }>('mailStorageWarning');
