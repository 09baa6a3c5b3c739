import type { ArabicTranslations } from '../../../infrastructure/i18n/translation-types';
import type { alertsEn } from './alerts.en';

export const alertsAr: ArabicTranslations<typeof alertsEn> = {
  title: 'التنبيهات',
};
