import type { conversationsErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '../../../infrastructure/i18n/translation-types';

export const conversationsEn = {
  errors: {
    invalid_transition: 'This conversation has just changed. Check it and try again.',
    unseen_customer_message: 'The customer has just written again. Read the message before closing.',
    channel_assistant_off: 'The assistant is switched off on this channel.',
    assignee_not_eligible: 'This employee has no access to conversations. Choose another.',
    reply_window_closed: 'The time allowed for a reply has passed. You can reply when the customer writes again.',
    message_empty: 'Write a message or attach a file.',
    attachment_too_large: 'This file is too large. Choose a smaller one.',
    attachment_type_unsupported: 'This type of file cannot be sent.',
    attachment_storage_full: 'This project has no room left for attachments.',
  } satisfies ErrorTranslations<typeof conversationsErrors>,
} as const;
