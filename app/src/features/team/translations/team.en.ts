import type { teamErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '../../../infrastructure/i18n/translation-types';

export const teamEn = {
  errors: {
    cannot_invite_self: 'This is your own email address.',
    already_member: 'This person is already on the team.',
    member_limit_reached: 'The team has reached its limit of members.',
    grant_not_allowed: 'You can only give permissions that you hold yourself.',
    member_not_manageable: 'Only the owner can change this member.',
    owner_protected: 'The owner cannot be changed or removed. Transfer ownership first.',
    invitation_not_found: 'This invitation is no longer available.',
    invitation_expired: 'This invitation has expired. Ask for a new one.',
  } satisfies ErrorTranslations<typeof teamErrors>,
} as const;
