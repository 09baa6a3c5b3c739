import type { ArabicTranslations } from '@/infrastructure/i18n/translation-types';
import type { assistantEn } from './assistant.en';

export const assistantAr: ArabicTranslations<typeof assistantEn> = {
  welcome: {
    title: 'تفضّل، كيف أساعدك؟',
    message: 'اسألني عن عملائك أو اطلب مني ما تريد. لن يتغير شيء قبل تأكيدك.',
    noAccess: 'لأتمكن من مساعدتك، اطلب من المالك صلاحية المحادثات أو الطلبات أو المواعيد.',
  },
  suggestionsLabel: 'أسئلة مقترحة',
  suggestions: {
    waiting: 'من ينتظر الرد؟',
    unread: 'المحادثات غير المقروءة',
    newOrders: 'اعرض الطلبات الجديدة',
    latestOrder: 'ما آخر طلب؟',
    todayAppointments: 'مواعيد اليوم',
    nextAppointment: 'متى الموعد القادم؟',
  },
  examples: {
    title: 'ويمكنك أن تقول',
    contact: '«ما رقم نورة؟»',
    orders: '«خلّي الطلب 1007 جاهز»',
    appointments: '«احجز لنورة بكرة الساعة 10»',
    inbox: '«أرسل لنورة: نحن بانتظارك»',
  },
  newChat: 'محادثة جديدة',
  thinking: 'لحظة من فضلك…',
  retry: 'إعادة المحاولة',
  composer: {
    label: 'طلبك',
    placeholder: 'اسأل أو اطلب…',
    offlinePlaceholder: 'أحتاج إلى اتصال بالإنترنت',
    send: 'إرسال',
  },
  dictation: {
    start: 'إملاء صوتي',
    stop: 'إيقاف الإملاء',
    listening: 'أسمعك…',
    failures: {
      permission_denied: 'لم يُسمح باستخدام الميكروفون. اكتب طلبك، أو اسمح به من إعدادات جهازك.',
      unavailable:
        'لا يستطيع هذا الجهاز تحويل الكلام العربي إلى نص بنفسه. استخدم ميكروفون لوحة المفاتيح، أو اكتب طلبك.',
      no_speech: 'لم أسمع شيئاً. حاول مرة أخرى أو اكتب طلبك.',
      failed: 'توقف الإملاء. حاول مرة أخرى أو اكتب طلبك.',
    },
  },
  cards: {
    choose: 'اختيار',
    unavailable: 'لم يعد هذا متاحاً لك.',
    noPhone: 'لا يوجد رقم',
    waitDuration: 'مدة الانتظار: {{duration}}',
  },
  action: {
    titles: {
      update_order: 'تغيير حالة الطلب {{number}}',
      create_appointment: 'حجز موعد',
      move_appointment: 'نقل الموعد إلى {{time}}',
      cancel_appointment: 'إلغاء الموعد',
      send_message: 'إرسال رسالة',
    },
    before: 'من',
    after: 'إلى',
    notice: 'لن يتغير شيء قبل تأكيدك.',
    messageNotice: 'لن تُرسل قبل تأكيدك. بإرسالها تُسند المحادثة إليك.',
    done: {
      update_order: 'تم تحديث الطلب',
      create_appointment: 'تم حجز الموعد',
      move_appointment: 'تم نقل الموعد',
      cancel_appointment: 'تم إلغاء الموعد',
      send_message: 'تم إرسال الرسالة',
    },
    delivery: { queued: 'جارٍ إرسال الرسالة…', failed: 'لم تصل الرسالة. افتحها لتعيد المحاولة.' },
    cancelled: 'تم الإلغاء، ولم يتغير شيء.',
    keepAppointment: 'إبقاء الموعد',
    appointmentKept: 'سُحب الاقتراح، ولم يتغير الموعد.',
    open: 'فتح',
  },
  errors: {
    action_expired: 'انتهت صلاحية هذا الاقتراح. اطلبه مرة أخرى.',
    action_record_changed: 'تغيّرت البيانات بعد هذا الاقتراح. اطلبه مرة أخرى.',
    action_not_pending: 'سبق تأكيد هذا الإجراء أو إلغاؤه.',
  },
};
