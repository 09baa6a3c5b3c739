import type { ArabicTranslations } from '../../../infrastructure/i18n/translation-types';
import type { knowledgeEn } from './knowledge.en';

export const knowledgeAr: ArabicTranslations<typeof knowledgeEn> = {
  errors: {
    faq_entry_limit_reached: 'وصلت إلى الحد الأقصى من الأسئلة. احذف سؤالاً لتضيف غيره.',
    faq_length_limit_reached: 'مجموع الأسئلة والأجوبة طويل جداً. اختصر بعضها أو احذفه.',
  },
};
