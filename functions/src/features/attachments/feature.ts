import type { Feature } from '@server/infrastructure/feature';
import { attachmentsEndpoint } from './attachments-endpoint';
import { deleteAttachment } from './delete-attachment';
import { downloadAttachment } from './download-attachment';

export const attachmentsFeature: Feature = {
  endpoints: [attachmentsEndpoint],
  tasks: [deleteAttachment, downloadAttachment],
};
