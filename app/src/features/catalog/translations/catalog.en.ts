import type { catalogErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '@/infrastructure/i18n/translation-types';

export const catalogEn = {
  errors: {
    catalog_limit_reached: 'The list holds at most 1,000 items. Delete some to add others.',
  } satisfies ErrorTranslations<typeof catalogErrors>,
} as const;
