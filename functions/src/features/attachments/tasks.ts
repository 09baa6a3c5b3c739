import { defineTask } from '../../infrastructure/tasks/task';

/** WhatsApp identifies a file by `mediaId`; Messenger and Instagram give its `url`. */
export type MediaSource = { mediaId: string } | { url: string };

export const DOWNLOAD_ATTACHMENT = defineTask<{
  attachmentId: string;
  channelId: string;
  conversationId: string;
  messageId: string;
  source: MediaSource;
  /** After this instant, a transient failure is final. */
  retryUntil: Date;
}>('downloadAttachment');

export const DELETE_ATTACHMENT = defineTask<{ attachmentId: string; unlessClaimed: boolean }>('deleteAttachment');
