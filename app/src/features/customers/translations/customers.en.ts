import type { customersErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '../../../infrastructure/i18n/translation-types';

export const customersEn = {
  errors: {
    phone_invalid: 'This phone number is not valid. Check it, or add the country code.',
    phone_in_use: 'Another customer already has this phone number.',
    customer_name_or_phone_required: 'Enter the customer’s name or phone number.',
  } satisfies ErrorTranslations<typeof customersErrors>,
} as const;
