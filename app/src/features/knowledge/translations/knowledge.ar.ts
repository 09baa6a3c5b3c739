import type { ArabicTranslations } from '@/infrastructure/i18n/translation-types';
import type { knowledgeEn } from './knowledge.en';

export const knowledgeAr: ArabicTranslations<typeof knowledgeEn> = {
  entryCount_zero: 'لا أسئلة',
  entryCount_one: 'سؤال واحد',
  entryCount_two: 'سؤالان',
  entryCount_few: '{{count}} أسئلة',
  entryCount_many: '{{count}} سؤالاً',
  entryCount_other: '{{count}} سؤال',
  search: 'ابحث في الأسئلة والأجوبة',
  add: 'إضافة سؤال',
  empty: {
    title: 'لا توجد أسئلة بعد',
    message: 'لا يجيب المساعد إلا مما تكتبه هنا وفي معلومات نشاطك. ابدأ بأكثر ما يسأل عنه عملاؤك.',
  },
  suggestions: {
    location: 'أين موقعكم؟',
    payment: 'ما هي طرق الدفع؟',
    shop: 'هل عندكم توصيل؟',
    clinic: 'هل تقبلون التأمين؟',
  },
  editor: {
    newTitle: 'سؤال جديد',
    editTitle: 'تعديل السؤال',
    question: 'السؤال',
    answer: 'الجواب',
    answerHint: 'اكتب الأسعار والأوقات والروابط كاملة. لا يذكر المساعد منها إلا ما كتبته.',
    saved: 'تم حفظ السؤال',
    delete: 'حذف السؤال',
    deleteTitle: 'حذف هذا السؤال؟',
    deleteMessage: 'لن يجيب المساعد منه بعد الآن.',
    deleted: 'تم حذف السؤال',
  },
  preview: {
    title: 'تجربة سؤال',
    question: 'اكتب كما يكتب العميل',
    hint: 'لا يُرسَل شيء إلى أي عميل.',
    submit: 'اسأل المساعد',
    assistant: 'المساعد',
    source: 'المصدر: {{source}}',
    businessInfo: 'معلومات النشاط',
    handover: 'سيُحوَّل هذا إلى موظف',
    addAnswer: 'إضافة جواب',
    reasons: {
      customer_request: 'العميل يطلب التحدث مع موظف.',
      needs_person: 'يحتاج إلى موظف ينفّذ أو يقرّر، كطلب أو حجز أو شكوى.',
      no_answer: 'لم يجد المساعد جواباً واضحاً في أسئلتك أو معلومات نشاطك.',
      unverified_answer: 'لم يطابق الرد ما كتبته، فحجبناه.',
      ai_unavailable: 'لم يصل رد صالح من خدمة الذكاء الاصطناعي. حاول مرة أخرى.',
      ai_daily_limit: 'وصل المساعد إلى حدّه اليومي.',
    },
  },
  errors: {
    faq_entry_limit_reached: 'وصلت إلى الحد الأقصى من الأسئلة. احذف سؤالاً لتضيف غيره.',
    faq_length_limit_reached: 'مجموع الأسئلة والأجوبة طويل جداً. اختصر بعضها أو احذفه.',
  },
};
