import type { knowledgeErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '../../../infrastructure/i18n/translation-types';

export const knowledgeEn = {
  errors: {
    faq_entry_limit_reached: 'You have reached the limit of questions. Delete one to add another.',
    faq_length_limit_reached: 'The questions and answers are too long in total. Shorten or delete some.',
  } satisfies ErrorTranslations<typeof knowledgeErrors>,
} as const;
