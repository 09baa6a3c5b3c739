import type { ArabicTranslations } from '../../../infrastructure/i18n/translation-types';
import type { consentEn } from './consent.en';

export const consentAr: ArabicTranslations<typeof consentEn> = {
  errors: {
    ai_consent_required: 'يجب أن يوافق صاحب النشاط على استخدام الذكاء الاصطناعي أولاً.',
    member_ai_consent_required: 'وافق على استخدام الذكاء الاصطناعي قبل سؤال المساعد.',
    ai_disclosure_outdated: 'تغيّرت خدمة الذكاء الاصطناعي. اقرأ التفاصيل ووافق من جديد.',
    ai_daily_limit_reached: 'وصل المساعد إلى حدّه اليومي. يعود للعمل غداً.',
    assistant_unavailable: 'المساعد غير متاح، حاول مرة أخرى',
  },
};
