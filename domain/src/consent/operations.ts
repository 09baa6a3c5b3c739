import * as z from 'zod';
import { defineOperation } from '../operations/definition';
import type { AiDisclosure } from './consent';

const disclosureIdSchema = z.string().min(1).max(300);

export const consentOperations = {
  getAiDisclosure: defineOperation('user', {}).withOutput<AiDisclosure>(),
  grantAiConsent: defineOperation('owner', { disclosureId: disclosureIdSchema }),
  withdrawAiConsent: defineOperation('settings', {}),
  getAiUsage: defineOperation('settings', {}).withOutput<{ botConversationCount: number; requestCountToday: number }>(),
  setMemberAiConsent: defineOperation('member', { disclosureId: disclosureIdSchema.nullable() }),
};
