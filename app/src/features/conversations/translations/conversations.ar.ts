import type { ArabicTranslations } from '../../../infrastructure/i18n/translation-types';
import type { conversationsEn } from './conversations.en';

export const conversationsAr: ArabicTranslations<typeof conversationsEn> = {
  errors: {
    invalid_transition: 'تغيّرت حالة المحادثة للتو. راجعها وحاول مرة أخرى.',
    unseen_customer_message: 'وصلت رسالة جديدة من العميل. اقرأها قبل الإغلاق.',
    channel_assistant_off: 'المساعد متوقف في هذه القناة.',
    assignee_not_eligible: 'هذا الموظف ليست لديه صلاحية المحادثات. اختر غيره.',
    reply_window_closed: 'انتهت مهلة الرد. يمكنك الرد عندما يراسلك العميل من جديد.',
    message_empty: 'اكتب رسالة أو أرفق ملفاً.',
    attachment_too_large: 'حجم الملف كبير. اختر ملفاً أصغر.',
    attachment_type_unsupported: 'لا يمكن إرسال هذا النوع من الملفات.',
    attachment_storage_full: 'امتلأت مساحة المرفقات في هذا المشروع.',
  },
};
