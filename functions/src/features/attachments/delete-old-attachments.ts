import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { recordAuditEvent } from '@server/shared/record-audit-event';
import { getAgeCutoff } from './storage-quota';
import { PURGE_ATTACHMENTS } from './tasks';

export const deleteOldAttachments = defineMutation('deleteOldAttachments', async (context) => {
  await recordAuditEvent(context, { type: 'old_attachments_deleted', actorUserId: context.caller.userId });
  enqueueTask(context, PURGE_ATTACHMENTS, { createdBefore: getAgeCutoff(context.now, context.input.olderThanDays) });
});
