import type { ArabicTranslations } from '@/infrastructure/i18n/translation-types';
import type { alertsEn } from './alerts.en';

export const alertsAr: ArabicTranslations<typeof alertsEn> = {
  namedCustomer: 'محادثة {{name}} تجاوزت حدّ الانتظار ({{threshold}}).',
  oneCustomer: 'محادثة تجاوزت حدّ الانتظار ({{threshold}}).',
  severalCustomers: 'عدة محادثات تجاوزت حدّ الانتظار ({{threshold}}).',
  open: 'عرض',
};
