import type { ArabicTranslations } from '../../../infrastructure/i18n/translation-types';
import type { appointmentsEn } from './appointments.en';

export const appointmentsAr: ArabicTranslations<typeof appointmentsEn> = {
  errors: {
    appointment_overlap: 'هذا الوقت يتعارض مع موعد آخر للموظف نفسه.',
    outside_business_hours: 'هذا الوقت خارج ساعات العمل.',
    staff_limit_reached: 'وصلت إلى الحد الأقصى للطاقم. غيّر اسم شخص لم يعد يعمل معكم.',
    staff_not_bookable: 'هذا الموظف لم يعد يستقبل مواعيد. اختر غيره.',
  },
};
