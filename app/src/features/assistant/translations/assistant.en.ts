import type { assistantErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '../../../infrastructure/i18n/translation-types';

export const assistantEn = {
  errors: {
    action_expired: 'This suggestion has expired. Ask the assistant again.',
    action_record_changed: 'The details changed after this was suggested. Ask the assistant again.',
    action_not_pending: 'This was already confirmed or cancelled.',
  } satisfies ErrorTranslations<typeof assistantErrors>,
} as const;
