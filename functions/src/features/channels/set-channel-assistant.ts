import { assertProjectConsent } from '@tafaddal/domain';
import { HAND_OVER_BOT_CONVERSATIONS } from '@server/features/consent/tasks';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { recordAuditEvent } from '@server/shared/record-audit-event';
import { assertChannelConnected, requireChannel } from './require-channel';

export const setChannelAssistant = defineMutation('setChannelAssistant', async (context) => {
  const { project, caller, transaction, aiDisclosure } = context;
  const { channelId, enabled, expectedRevision } = context.input;
  const channel = await requireChannel(context, channelId);
  if (enabled) {
    assertProjectConsent(project, aiDisclosure.disclosureId);
    assertChannelConnected(channel);
  }
  if (channel.assistantEnabled === enabled) return;

  transaction.update(channel.ref, reviseFields(channel, { assistantEnabled: enabled }, expectedRevision));
  if (!enabled) enqueueTask(context, HAND_OVER_BOT_CONVERSATIONS, { channelId });
  const type = enabled ? 'channel_assistant_enabled' : 'channel_assistant_disabled';
  await recordAuditEvent(context, { type, actorUserId: caller.userId, subjectLabel: channel.name });
});
