import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { recordAuditEvent } from '@server/shared/record-audit-event';
import { disableChannelAssistants } from './assistant-channels';
import { CANCEL_PROPOSED_ACTIONS, DELETE_RECORD_DRAFTS, HAND_OVER_BOT_CONVERSATIONS } from './tasks';

export const withdrawAiConsent = defineMutation('withdrawAiConsent', async (context) => {
  const { project, caller, transaction } = context;
  if (!project.aiConsentAt) return;

  await disableChannelAssistants(context);
  transaction.update(project.ref, { aiConsentAt: null, aiConsentUserId: null, aiDisclosureId: null });
  await recordAuditEvent(context, { type: 'ai_consent_withdrawn', actorUserId: caller.userId });
  enqueueTask(context, HAND_OVER_BOT_CONVERSATIONS, { channelId: null });
  enqueueTask(context, CANCEL_PROPOSED_ACTIONS, { userId: null });
  enqueueTask(context, DELETE_RECORD_DRAFTS, {});
});
