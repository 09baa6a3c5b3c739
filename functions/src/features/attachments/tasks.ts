import { defineTask } from '@server/infrastructure/tasks/task';

export interface AttachmentDownload {
  attachmentId: string;
  channelId: string;
  conversationId: string;
  messageId: string;
  source: string;
  /** After this instant, a transient failure is final. */
  retryUntil: Date;
}

export const DOWNLOAD_ATTACHMENT = defineTask<AttachmentDownload>('downloadAttachment');
export const DELETE_ATTACHMENT = defineTask<{ attachmentId: string; unlessClaimed: boolean }>('deleteAttachment');
