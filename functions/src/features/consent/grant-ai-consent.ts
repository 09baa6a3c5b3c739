import { assertCurrentDisclosure, hasValidConsent } from '@tafaddal/domain';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { recordAuditEvent } from '@server/shared/record-audit-event';
import { disableChannelAssistants } from './assistant-channels';

export const grantAiConsent = defineMutation('grantAiConsent', async (context) => {
  const { aiDisclosure, input, project, caller, transaction, now } = context;
  assertCurrentDisclosure(input.disclosureId, aiDisclosure.disclosureId);
  if (hasValidConsent(project, aiDisclosure.disclosureId)) return;

  // Switches that were on under an outdated disclosure must not start sending to the new provider by themselves.
  await disableChannelAssistants(context);
  const consent = { aiConsentAt: now, aiDisclosureId: aiDisclosure.disclosureId };
  transaction.update(project.ref, { ...consent, aiConsentUserId: caller.userId });
  transaction.update(caller.ref, consent);
  await recordAuditEvent(context, {
    type: 'ai_consent_granted',
    actorUserId: caller.userId,
    subjectLabel: aiDisclosure.providerName,
  });
});
