import type { ArabicTranslations } from '../../../infrastructure/i18n/translation-types';
import type { settingsEn } from './settings.en';

export const settingsAr: ArabicTranslations<typeof settingsEn> = {
  title: 'الإعدادات',
};
