import type { ArabicTranslations } from '../../../infrastructure/i18n/translation-types';
import type { customersEn } from './customers.en';

export const customersAr: ArabicTranslations<typeof customersEn> = {
  errors: {
    phone_invalid: 'رقم الهاتف غير صحيح. تأكد منه أو أضف رمز الدولة.',
    phone_in_use: 'هذا الرقم مسجّل لعميل آخر.',
    customer_name_or_phone_required: 'اكتب اسم العميل أو رقم هاتفه.',
  },
};
