export interface AiDisclosure {
  /** Identifies the provider and the version of what is sent to it. */
  disclosureId: string;
  providerName: string;
  providerHost: string;
}

/** The consent fields that a project and a member both have. */
export interface ConsentRecord {
  aiConsentAt: Date | null;
  aiDisclosureId: string | null;
}

export type ConsentState = 'granted' | 'outdated' | 'absent';

export function getConsentState(record: ConsentRecord, currentDisclosureId: string): ConsentState {
  if (!record.aiConsentAt) return 'absent';
  return record.aiDisclosureId === currentDisclosureId ? 'granted' : 'outdated';
}

export function hasValidConsent(record: ConsentRecord, currentDisclosureId: string): boolean {
  return getConsentState(record, currentDisclosureId) === 'granted';
}

/** Whether the assistant may answer customers on `channel`. */
export function isAssistantActive(
  project: ConsentRecord,
  channel: { connected: boolean; assistantEnabled: boolean },
  currentDisclosureId: string,
): boolean {
  return channel.connected && channel.assistantEnabled && hasValidConsent(project, currentDisclosureId);
}
