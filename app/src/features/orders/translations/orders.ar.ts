import type { ArabicTranslations } from '../../../infrastructure/i18n/translation-types';
import type { ordersEn } from './orders.en';

export const ordersAr: ArabicTranslations<typeof ordersEn> = {
  errors: {
    order_total_too_large: 'إجمالي الطلب كبير جداً. راجع الكميات والأسعار.',
  },
};
