import type { ArabicTranslations } from '../../infrastructure/i18n/translation-types';
import type { navigationEn } from './navigation.en';

export const navigationAr: ArabicTranslations<typeof navigationEn> = {
  title: 'تفضّل',
};
