import type { projectsErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '../../../infrastructure/i18n/translation-types';

export const projectsEn = {
  errors: {
    project_limit_reached: 'You have reached the limit of projects for one account.',
    wrong_project_type: 'This is not available for this type of business.',
  } satisfies ErrorTranslations<typeof projectsErrors>,
} as const;
