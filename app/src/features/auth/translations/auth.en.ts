import type { authErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '../../../infrastructure/i18n/translation-types';

export const authEn = {
  errors: {
    code_incorrect: 'That code is not right. Check it and try again.',
    code_expired: 'That code has expired or was already used. Ask for a new one.',
    code_attempts_exceeded: 'Too many wrong tries. Ask for a new code.',
    mail_unavailable: 'We could not send the email. Try again in a moment.',
    account_deletion_pending: 'This account is scheduled for deletion. Cancel the deletion to continue.',
  } satisfies ErrorTranslations<typeof authErrors>,
} as const;
