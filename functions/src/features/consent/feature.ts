import type { Feature } from '@server/infrastructure/feature';
import { cancelProposedActions } from './cancel-proposed-actions';
import { deleteRecordDrafts } from './delete-record-drafts';
import { getAiDisclosure } from './get-ai-disclosure';
import { getAiUsage } from './get-ai-usage';
import { grantAiConsent } from './grant-ai-consent';
import { handOverBotConversations } from './hand-over-bot-conversations';
import { setMemberAiConsent } from './set-member-ai-consent';
import { withdrawAiConsent } from './withdraw-ai-consent';

export const consentFeature: Feature = {
  operations: [getAiDisclosure, getAiUsage, grantAiConsent, setMemberAiConsent, withdrawAiConsent],
  tasks: [cancelProposedActions, deleteRecordDrafts, handOverBotConversations],
};
