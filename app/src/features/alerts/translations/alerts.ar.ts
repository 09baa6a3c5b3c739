import type { ArabicTranslations } from '@/infrastructure/i18n/translation-types';
import type { alertsEn } from './alerts.en';

export const alertsAr: ArabicTranslations<typeof alertsEn> = {
  namedCustomer: 'تجاوزت المحادثة حدّ الانتظار ({{threshold}}).',
  oneCustomer: 'محادثة تجاوزت حدّ الانتظار ({{threshold}}).',
  severalCustomers: 'عدة محادثات تجاوزت حدّ الانتظار ({{threshold}}).',
  open: 'عرض',
  events: {
    urgent: 'عاجل: بحاجة إلى موظف',
    handovers: 'بحاجة إلى موظف',
    assignments: 'أُسندت المحادثة إليك',
    messages: 'رسالة جديدة',
    failedReplies: 'تعذّر إرسال ردّك',
    waitAlerts: 'تجاوزت المحادثة حدّ الانتظار',
  },
  prompt: 'فعّل الإشعارات لتعرف فوراً متى يحتاجك عميل.',
  turnOn: 'تفعيل',
  settings: {
    title: 'الإشعارات',
    description: 'تصل بلا صوت خارج ساعات العمل، إلا العاجل منها.',
    handovers: 'عميل يحتاج إلى موظف',
    assignments: 'إسناد محادثة إليّ',
    messages: 'رسالة في إحدى محادثاتي',
    failedReplies: 'تعذّر إرسال ردّي',
    waitAlerts: 'تجاوز حدّ الانتظار',
    waitAlertEmails: 'نبّهني بالبريد',
    waitAlertEmailsHint: 'عند تجاوز حدّ الانتظار',
  },
  device: {
    title: 'هذا الجهاز',
    loading: 'جارٍ التحقق…',
    on: 'الإشعارات مفعّلة.',
    off: 'الإشعارات غير مفعّلة.',
    failed: 'تعذّر التأكد من وصول الإشعارات إليه. تحقّق من الاتصال.',
    denied: 'الإشعارات محظورة. اسمح بها لتطبيق تفضّل من إعدادات المتصفح أو الهاتف.',
    needs_install:
      'لتصلك الإشعارات على آيفون أو آيباد، اضغط «مشاركة» ثم «إضافة إلى الشاشة الرئيسية»، وافتح تفضّل من هناك.',
    unsupported: 'هذا المتصفح لا يدعم الإشعارات. أبقِ تفضّل مفتوحاً أو استخدم متصفحاً آخر.',
    not_configured: 'تصلك التنبيهات ما دام تفضّل مفتوحاً فقط. يستطيع مشغّل الخدمة تفعيل الإشعارات الفورية.',
  },
  test: {
    action: 'تجربة',
    sent: 'أُرسل إشعار تجريبي',
    title: 'إشعار تجريبي',
    body: 'تصل الإشعارات إلى هذا الجهاز ما دام تفضّل يعمل.',
  },
  channels: { audible: 'المحادثات', silent: 'خارج ساعات العمل' },
  errors: {
    push_service_unsupported: 'لا يمكن إرسال الإشعارات إلى هذا المتصفح. جرّب كروم أو إيدج أو فايرفوكس أو سفاري.',
    push_unavailable: 'لم تستجب خدمة الإشعارات في المتصفح. حاول بعد قليل.',
  },
};
