import type { ArabicTranslations } from '../../../infrastructure/i18n/translation-types';
import type { projectsEn } from './projects.en';

export const projectsAr: ArabicTranslations<typeof projectsEn> = {
  errors: {
    project_limit_reached: 'وصلت إلى الحد الأقصى من المشاريع للحساب الواحد.',
    wrong_project_type: 'هذا غير متاح لهذا النوع من النشاط.',
  },
};
