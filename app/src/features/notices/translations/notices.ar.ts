import type { ArabicTranslations } from '@/infrastructure/i18n/translation-types';
import type { noticesEn } from './notices.en';

export const noticesAr: ArabicTranslations<typeof noticesEn> = {
  tell: 'إبلاغ العميل',
  text: 'الرسالة',
  send: 'إرسال',
  call: 'الاتصال بالعميل',
  saved: { shop: 'تم حفظ الطلب', clinic: 'تم حجز الموعد' },
  sent: 'أُرسلت الرسالة إلى العميل.',
  queued: 'الرسالة بانتظار الإرسال.',
  notSent: 'لم تُرسل الرسالة بعد.',
  failed: 'لم تؤكد القناة إرسال الرسالة. راجع السبب في المحادثة، أو اتصل هاتفياً.',
  confirmation: { label: 'إرسال تأكيد إلى العميل', submit: 'حفظ وإرسال التأكيد' },
  routes: {
    text: 'تُرسل عبر {{channel}}.',
    hosted: 'تُرسل عبر {{channel}}، فلا يراها العميل إلا عندما يفتح المحادثة.',
    template: 'لم يكتب العميل خلال آخر 24 ساعة، لذلك تُرسل عبر {{channel}} بقالب ثابت تحتسب ميتا رسومه.',
  },
  unreachable: 'لا يمكن إرسال رسالة الآن',
  obstacles: {
    no_channel: 'لم يكتب العميل خلال آخر 24 ساعة، وبعدها تحتاج مراسلته إلى رقمه وإلى قناة واتساب مربوطة.',
    no_access: 'محادثة العميل خارج المحادثات المتاحة لك.',
    template_not_approved:
      'لم يكتب العميل خلال آخر 24 ساعة، وقالب واتساب غير متاح. تجد حالته في الإعدادات، ضمن القنوات.',
    customer_blocked: 'هذا العميل محظور.',
  },
  templates: {
    title: 'قوالب الرسائل',
    description: 'ننشئها لك لمراسلة العميل بعد مرور 24 ساعة، وتراجعها ميتا خلال يوم عادةً.',
    problem: 'راجع السبب في مدير واتساب ضمن قوالب الرسائل، وتأكد أن رمز الوصول يسمح بإدارتها.',
    kinds: {
      order_confirmed: 'تأكيد الطلب',
      order_ready: 'الطلب جاهز',
      order_cancelled: 'إلغاء الطلب',
      appointment_confirmed: 'تأكيد الموعد',
      appointment_moved: 'تغيير الموعد',
      appointment_cancelled: 'إلغاء الموعد',
      appointment_reminder: 'التذكير بالموعد',
    },
    statuses: { approved: 'معتمد', pending: 'قيد المراجعة', rejected: 'مرفوض', paused: 'موقوف', missing: 'لم يُنشأ' },
  },
  reminders: {
    title: 'التذكيرات',
    label: 'تذكير المرضى عبر واتساب',
    description: 'رسالة واحدة قبل الموعد بيوم، بين 10 صباحاً و8 مساءً، فيها أزرار للتأكيد والتغيير وإيقاف التذكيرات.',
    ownerOnly: 'المالك وحده يغيّر هذا الإعداد.',
    noChannel: 'تحتاج التذكيرات إلى رقم واتساب مربوط. أضفه من القنوات.',
    confirmTitle: 'تشغيل التذكيرات؟',
    confirmMessage:
      'تحتسب ميتا رسوماً على حسابك في واتساب عن كل تذكير. ويجب أن يوافق المرضى على استلام رسائل واتساب من {{name}}، فاسألهم عند الحجز.',
    confirm: 'تشغيل',
  },
  errors: {
    notice_outdated: 'تغيّرت البيانات، فلم تعد هذه الرسالة مناسبة.',
    notice_unreachable: 'لا توجد قناة تصل إلى هذا العميل الآن.',
  },
};
