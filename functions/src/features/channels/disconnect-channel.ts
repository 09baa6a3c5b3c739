import { HAND_OVER_BOT_CONVERSATIONS } from '@server/features/consent/tasks';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { getChannelRouteRef } from '@server/shared/channel-routes';
import { recordAuditEvent } from '@server/shared/record-audit-event';
import { requireChannel } from './require-channel';

/** Deletes the secrets and frees the provider's id. The conversations remain. */
export const disconnectChannel = defineMutation('disconnectChannel', async (context) => {
  const { db, input, caller, transaction } = context;
  const channel = await requireChannel(context, input.channelId);
  if (!channel.connected) return;
  const fields = reviseFields(channel, { connected: false, assistantEnabled: false }, input.expectedRevision);
  transaction.update(channel.ref, { ...fields, lastError: null });
  transaction.delete(getChannelRouteRef(db, channel));
  enqueueTask(context, HAND_OVER_BOT_CONVERSATIONS, { channelId: channel.id });
  await recordAuditEvent(context, {
    type: 'channel_disconnected',
    actorUserId: caller.userId,
    subjectLabel: channel.name,
  });
});
