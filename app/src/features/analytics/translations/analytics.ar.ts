import type { ArabicTranslations } from '../../../infrastructure/i18n/translation-types';
import type { analyticsEn } from './analytics.en';

export const analyticsAr: ArabicTranslations<typeof analyticsEn> = {
  title: 'التحليلات',
};
