import type { Feature } from '@server/infrastructure/feature';
import { attachmentsEndpoint } from './attachments-endpoint';
import { deleteAttachment } from './delete-attachment';
import { deleteOldAttachments } from './delete-old-attachments';
import { downloadAttachment } from './download-attachment';
import { getStorageUsage } from './get-storage-usage';
import { mailStorageWarning } from './mail-storage-warning';
import { purgeAttachments } from './purge-attachments';

export const attachmentsFeature: Feature = {
  operations: [deleteOldAttachments, getStorageUsage],
  endpoints: [attachmentsEndpoint],
  tasks: [deleteAttachment, downloadAttachment, mailStorageWarning, purgeAttachments],
};
