import type { ordersErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '../../../infrastructure/i18n/translation-types';

export const ordersEn = {
  errors: {
    order_total_too_large: 'The order total is too large. Check the quantities and prices.',
  } satisfies ErrorTranslations<typeof ordersErrors>,
} as const;
