import type { consentErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '../../../infrastructure/i18n/translation-types';

export const consentEn = {
  errors: {
    ai_consent_required: 'The owner must approve the use of AI first.',
    member_ai_consent_required: 'Approve the use of AI before asking the assistant.',
    ai_disclosure_outdated: 'The AI service has changed. Read the details and approve again.',
    ai_daily_limit_reached: 'The assistant has reached its limit for today. It resumes tomorrow.',
    assistant_unavailable: 'Assistant unavailable, try again',
  } satisfies ErrorTranslations<typeof consentErrors>,
} as const;
