import type { AuditIdentity, Channel, ChannelError } from '@tafaddal/domain';
import { HAND_OVER_BOT_CONVERSATIONS } from '@server/features/consent/tasks';
import type { Stored } from '@server/infrastructure/firestore/read';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { getChannelRouteRef } from '@server/shared/channel-routes';
import { recordAuditEvent } from '@server/shared/record-audit-event';
import { requireChannel } from './require-channel';

/** Deletes the secrets and frees the provider's id. The conversations remain. */
export function removeConnection(
  context: ProjectTransaction,
  channel: Stored<Channel>,
  actor: { actorUserId: string; actor?: AuditIdentity },
  { expectedRevision, lastError }: { expectedRevision?: number | null; lastError?: ChannelError },
): Promise<void> {
  const { transaction } = context;
  const fields = reviseFields(channel, { connected: false, assistantEnabled: false }, expectedRevision);
  transaction.update(channel.ref, { ...fields, lastError: lastError ?? null });
  transaction.delete(getChannelRouteRef(channel.ref.firestore, channel));
  enqueueTask(context, HAND_OVER_BOT_CONVERSATIONS, { channelId: channel.id });
  return recordAuditEvent(context, { ...actor, type: 'channel_disconnected', subjectLabel: channel.name });
}

export const disconnectChannel = defineMutation('disconnectChannel', async (context) => {
  const { input, caller } = context;
  const channel = await requireChannel(context, input.channelId);
  if (channel.connected) await removeConnection(context, channel, { actorUserId: caller.userId }, input);
});
