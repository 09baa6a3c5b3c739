import { defineTaskHandler } from '@server/infrastructure/tasks/task-handler';
import { getAttachmentStore } from './attachment-store';
import { DELETE_ATTACHMENT } from './tasks';

export const deleteAttachment = defineTaskHandler(DELETE_ATTACHMENT, ({ projectRef, payload }) =>
  getAttachmentStore(projectRef).delete(payload.attachmentId, payload),
);
