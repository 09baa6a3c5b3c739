import { OperationError } from '../operations/errors';
import { getConsentState, type ConsentRecord } from './consent';

export function assertProjectConsent(project: ConsentRecord, currentDisclosureId: string): void {
  const state = getConsentState(project, currentDisclosureId);
  if (state !== 'granted') {
    throw new OperationError(
      'ai_consent_required',
      `Project consent is ${state} for disclosureId=${currentDisclosureId}`,
    );
  }
}

/** The in-app assistant needs both the project's consent and the caller's own. */
export function assertStaffAssistantConsent(
  { project, caller }: { project: ConsentRecord; caller: ConsentRecord },
  currentDisclosureId: string,
): void {
  assertProjectConsent(project, currentDisclosureId);
  const state = getConsentState(caller, currentDisclosureId);
  if (state !== 'granted') {
    throw new OperationError(
      'member_ai_consent_required',
      `Member consent is ${state} for disclosureId=${currentDisclosureId}`,
    );
  }
}

/** An approval is valid only for the disclosure that the user was shown. */
export function assertCurrentDisclosure(disclosureId: string, currentDisclosureId: string): void {
  if (disclosureId !== currentDisclosureId) {
    throw new OperationError(
      'ai_disclosure_outdated',
      `disclosureId=${disclosureId} differs from the current ${currentDisclosureId}`,
    );
  }
}
