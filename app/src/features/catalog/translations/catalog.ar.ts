import type { ArabicTranslations } from '@/infrastructure/i18n/translation-types';
import type { catalogEn } from './catalog.en';

export const catalogAr: ArabicTranslations<typeof catalogEn> = {
  errors: {
    catalog_limit_reached: 'تتسع القائمة لـ 1000 صنف فقط. احذف بعضها لتضيف غيرها.',
  },
};
