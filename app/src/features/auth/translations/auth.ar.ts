import type { ArabicTranslations } from '../../../infrastructure/i18n/translation-types';
import type { authEn } from './auth.en';

export const authAr: ArabicTranslations<typeof authEn> = {
  errors: {
    code_incorrect: 'الرمز غير صحيح. تأكد منه وحاول مرة أخرى.',
    code_expired: 'انتهت صلاحية الرمز أو سبق استخدامه. اطلب رمزاً جديداً.',
    code_attempts_exceeded: 'محاولات خاطئة كثيرة. اطلب رمزاً جديداً.',
    mail_unavailable: 'تعذّر إرسال البريد. حاول مرة أخرى بعد قليل.',
    account_deletion_pending: 'هذا الحساب بانتظار الحذف. ألغِ الحذف للمتابعة.',
  },
};
