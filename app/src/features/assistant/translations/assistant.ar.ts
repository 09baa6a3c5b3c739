import type { ArabicTranslations } from '../../../infrastructure/i18n/translation-types';
import type { assistantEn } from './assistant.en';

export const assistantAr: ArabicTranslations<typeof assistantEn> = {
  errors: {
    action_expired: 'انتهت صلاحية هذا الاقتراح. اطلبه من المساعد مرة أخرى.',
    action_record_changed: 'تغيّرت البيانات بعد هذا الاقتراح. اطلبه من المساعد مرة أخرى.',
    action_not_pending: 'سبق تأكيد هذا الإجراء أو إلغاؤه.',
  },
};
