import { assertCurrentDisclosure } from '@tafaddal/domain';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { recordAuditEvent } from '@server/shared/record-audit-event';
import { CANCEL_PROPOSED_ACTIONS } from './tasks';

export const setMemberAiConsent = defineMutation('setMemberAiConsent', async (context) => {
  const { aiDisclosure, input, caller, transaction, now } = context;
  const { disclosureId } = input;
  const isGranted = disclosureId !== null;
  if (isGranted) assertCurrentDisclosure(disclosureId, aiDisclosure.disclosureId);
  if (caller.aiDisclosureId === disclosureId) return;

  transaction.update(caller.ref, { aiConsentAt: isGranted ? now : null, aiDisclosureId: disclosureId });
  await recordAuditEvent(context, {
    type: isGranted ? 'member_ai_consent_granted' : 'member_ai_consent_withdrawn',
    actorUserId: caller.userId,
    subjectLabel: isGranted ? aiDisclosure.providerName : null,
  });
  if (!isGranted) enqueueTask(context, CANCEL_PROPOSED_ACTIONS, { userId: caller.userId });
});
