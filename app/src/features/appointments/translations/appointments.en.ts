import type { appointmentsErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '../../../infrastructure/i18n/translation-types';

export const appointmentsEn = {
  errors: {
    appointment_overlap: 'This time overlaps another appointment for the same staff member.',
    outside_business_hours: 'This time is outside business hours.',
    staff_limit_reached: 'You have reached the limit for staff. Rename someone who has left instead.',
    staff_not_bookable: 'This staff member no longer takes appointments. Choose another.',
  } satisfies ErrorTranslations<typeof appointmentsErrors>,
} as const;
