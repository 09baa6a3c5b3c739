import type { ArabicTranslations } from '@/infrastructure/i18n/translation-types';
import type { savedRepliesEn } from './saved-replies.en';

export const savedRepliesAr: ArabicTranslations<typeof savedRepliesEn> = {
  add: 'إضافة رد',
  search: 'ابحث في الردود الجاهزة',
  usageHint: 'اكتب / في أي محادثة لاستخدامها',
  emptyTitle: 'لا ردود جاهزة بعد',
  emptyMessage: 'احفظ ما ترسله طوال اليوم، مثل القائمة أو رقم الآيبان، وأرسله بضغطتين.',
  editor: {
    newTitle: 'رد جاهز جديد',
    editTitle: 'تعديل الرد الجاهز',
    shortcut: 'الاختصار',
    shortcutHint: 'كلمة تكتبها بعد علامة /، مثل «منيو».',
    text: 'النص',
    insertName: 'اسم العميل',
    nameVariable: '{الاسم}',
    file: 'الملف',
    fileHint: 'اختياري، ويُرسل مع النص.',
    removeFile: 'إزالة الملف',
    saved: 'حُفظ الرد',
    delete: 'حذف الرد',
    deleteTitle: 'حذف هذا الرد الجاهز؟',
    deleteMessage: 'تبقى الرسائل التي أُرسلت كما هي.',
    deleted: 'حُذف الرد',
  },
  panel: {
    search: 'ابحث في الردود والأسئلة الشائعة',
    send: 'إرسال الآن: {{title}}',
    noMatch: 'لا يوجد رد جاهز أو سؤال مطابق.',
    askOwner: 'لا ردود جاهزة بعد. يضيفها المالك من الإعدادات.',
    fileRefused: 'القناة لا تقبل هذا الملف',
  },
  errors: {
    shortcut_taken: 'هذا الاختصار مستخدم لرد آخر. اختر غيره.',
    saved_reply_limit_reached: 'بلغت الحد الأقصى للردود الجاهزة. احذف رداً لتضيف غيره.',
  },
};
