import { DELETION_GRACE_DAYS, CODE_LENGTH, CODE_LIFETIME_MIN } from '@tafaddal/domain';
import type { ArabicTranslations } from '@/infrastructure/i18n/translation-types';
import type { authEn } from './auth.en';

export const authAr: ArabicTranslations<typeof authEn> = {
  brand: {
    headline: 'كل محادثات عملائك\nفي مكان واحد',
    summary: 'مساعد يرد بالعربية في أي وقت من معلومات نشاطك، ويحوّل المحادثة إلى فريقك متى احتاج العميل إلى موظف.',
    introduction:
      'رسائل متجرك أو عيادتك من واتساب وإنستغرام وماسنجر وموقعك في مكان واحد، مع مساعد يرد على عملائك بالعربية.',
    question: 'السلام عليكم، تفتحون يوم الجمعة؟',
    assistant: 'المساعد',
    answer: 'وعليكم السلام، أهلاً بك. نعم، نفتح الجمعة من 4 عصراً إلى 11 مساءً.',
  },
  email: {
    title: 'تسجيل الدخول',
    message: 'اكتب بريدك ونرسل لك رمز الدخول. لا حاجة لكلمة مرور.',
    label: 'البريد الإلكتروني',
    submit: 'إرسال الرمز',
    newUserHint: 'أول مرة هنا؟ الرمز نفسه ينشئ حسابك.',
  },
  code: {
    title: 'تفقّد بريدك',
    message: `أرسلنا رمزاً من ${CODE_LENGTH} أرقام إلى\n{{email}}`,
    label: 'رمز الدخول',
    hint: `صالح لمدة ${CODE_LIFETIME_MIN} دقائق. إن لم تجده فابحث في البريد غير المرغوب فيه.`,
    incomplete: `اكتب الرمز كاملاً، ${CODE_LENGTH} أرقام.`,
    submit: 'دخول',
    resend: 'إرسال رمز جديد',
    resendIn: 'إرسال رمز جديد بعد {{time}}',
    resent: 'أرسلنا لك رمزاً جديداً.',
  },
  displayName: { title: 'ما اسمك؟', message: 'يراه فريقك على ردودك وفي التقارير.', label: 'اسمك' },
  signOut: {
    action: 'تسجيل الخروج',
    title: 'تسجيل الخروج؟',
    message: 'ستُحذف المسودات والرسائل التي لم تُرسل من هذا الجهاز.',
  },
  signOutEverywhere: {
    action: 'الخروج من كل الأجهزة',
    description: 'إن ضاع جهازك أو صار مع غيرك',
    title: 'الخروج من كل الأجهزة؟',
    message:
      'يتوقف الدخول والإشعارات فوراً على كل أجهزتك، ومنها هذا الجهاز، وتُحذف منها المسودات والرسائل التي لم تُرسل. إن كان بريدك مفتوحاً على هاتف ضائع فغيّر كلمة مروره أيضاً.',
  },
  privacyPolicy: 'سياسة الخصوصية',
  deletion: {
    action: 'حذف الحساب',
    confirmTitle: 'حذف حسابك؟',
    confirmMessage: `سيُحذف نهائياً بعد ${DELETION_GRACE_DAYS} أيام. يمكنك خلالها الدخول وإلغاء الحذف.`,
    confirm: 'احذف حسابي',
    ownedProjects: 'أنشطة تُحذف معه',
    ownedProjectsDetail: 'بكل محادثاتها وعملائها وطلباتها ومواعيدها، عند الفريق كله.',
    pendingTitle: 'حسابك بانتظار الحذف',
    pendingMessage: 'سيُحذف نهائياً يوم {{date}}. ألغِ الحذف قبل ذلك ليبقى كل شيء كما هو.',
    cancel: 'إلغاء الحذف',
  },
  errors: {
    code_incorrect: 'الرمز غير صحيح. تأكد منه وحاول مرة أخرى.',
    code_expired: 'انتهت صلاحية الرمز أو سبق استخدامه. اطلب رمزاً جديداً.',
    code_attempts_exceeded: 'محاولات خاطئة كثيرة. اطلب رمزاً جديداً.',
    mail_unavailable: 'تعذّر إرسال البريد. حاول مرة أخرى بعد قليل.',
    grace_period_ended: 'انتهت المهلة، ولم يعد إلغاء الحذف ممكناً.',
    account_deletion_pending: 'هذا الحساب بانتظار الحذف. ألغِ الحذف للمتابعة.',
  },
};
