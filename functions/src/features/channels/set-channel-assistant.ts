import { assertProjectConsent } from '@tafaddal/domain';
import { defineMutation } from '../../infrastructure/operations/define-operation';
import { enqueueTask } from '../../infrastructure/tasks/task';
import { HAND_OVER_BOT_CONVERSATIONS } from '../consent/tasks';
import { appendAuditEvent } from '../team/append-audit-event';
import { assertChannelConnected, requireChannel } from './require-channel';

export const setChannelAssistant = defineMutation('setChannelAssistant', async (context) => {
  const { project, caller, transaction, aiDisclosure } = context;
  const { channelId, enabled } = context.input;
  const channel = await requireChannel(context, channelId);
  if (enabled) {
    assertProjectConsent(project, aiDisclosure.disclosureId);
    assertChannelConnected(channel);
  }
  if (channel.assistantEnabled === enabled) return;

  transaction.update(channel.ref, { assistantEnabled: enabled });
  if (!enabled) enqueueTask(context, HAND_OVER_BOT_CONVERSATIONS, { channelId });
  const type = enabled ? 'channel_assistant_enabled' : 'channel_assistant_disabled';
  appendAuditEvent(context, { type, actorUserId: caller.userId, subjectLabel: channel.name });
});
