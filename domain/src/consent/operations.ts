import * as z from 'zod';
import { defineOperation, type ErrorTable } from '../operations/definition';
import type { AiDisclosure } from './consent';

const disclosureIdSchema = z.string().min(1).max(300);

export const consentOperations = {
  getAiDisclosure: defineOperation('user', {}).withOutput<AiDisclosure>(),
  grantAiConsent: defineOperation('owner', { disclosureId: disclosureIdSchema }),
  withdrawAiConsent: defineOperation('settings', {}),
  getAiUsage: defineOperation('settings', {}).withOutput<{ botConversationCount: number; requestCountToday: number }>(),
  setMemberAiConsent: defineOperation('member', { disclosureId: disclosureIdSchema.nullable() }),
};

export const consentErrors = {
  ai_consent_required: 'failed-precondition',
  member_ai_consent_required: 'failed-precondition',
  ai_disclosure_outdated: 'failed-precondition',
  ai_daily_limit_reached: 'resource-exhausted',
  assistant_unavailable: 'unavailable',
} satisfies ErrorTable;
