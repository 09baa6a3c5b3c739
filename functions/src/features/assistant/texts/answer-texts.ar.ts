import { applyProjectWording, MAX_APPOINTMENT_DURATION_MIN, MIN_APPOINTMENT_DURATION_MIN } from '@tafaddal/domain';
import type { AnswerTexts } from './answer-texts.en';

/** The accusative forms by CLDR plural category. */
const NOUNS = {
  conversation: {
    zero: 'محادثات',
    one: 'محادثة واحدة',
    two: 'محادثتين',
    few: 'محادثات',
    many: 'محادثة',
    other: 'محادثة',
  },
  order: { zero: 'طلبات', one: 'طلباً واحداً', two: 'طلبين', few: 'طلبات', many: 'طلباً', other: 'طلب' },
  appointment: { zero: 'مواعيد', one: 'موعداً واحداً', two: 'موعدين', few: 'مواعيد', many: 'موعداً', other: 'موعد' },
};

export const answerTextsAr: AnswerTexts = {
  languageTag: 'ar-u-nu-latn',
  defaultService: 'زيارة',

  getFound(noun, count, isPartial) {
    const form = NOUNS[noun][new Intl.PluralRules('ar').select(count)];
    return `وجدت ${count > 2 ? `${count} ` : ''}${form}${isPartial ? ' على الأقل' : ''}`;
  },
  getNotFound: (noun) => `لم أجد ${NOUNS[noun].zero}`,
  getOnly: (noun, only) =>
    `${noun === 'conversation' ? 'هذه' : 'هذا'} ${only === 'latest' ? 'آخر' : 'أقرب'} ${NOUNS[noun].other}`,
  getShownCount: (count) => `هذه أول ${count} نتيجة.`,
  partialSearch: 'العدد كبير فلم أبحث في الكل. حدّد عميلاً أو يوماً لنتيجة أدق.',
  conditions: {
    conversationStatus: {
      waiting: 'بانتظار الرد',
      assigned: 'قيد المتابعة',
      bot: 'مع المساعد',
      closed: 'بحالة «منتهية»',
      open: 'بحالة «مفتوحة»',
      unread: 'برسائل غير مقروءة',
    },
    orderStatus: {
      open: 'بانتظار التسليم',
      new: 'بحالة «جديد»',
      preparing: 'قيد التحضير',
      ready: 'بحالة «جاهز»',
      delivered: 'بحالة «تم التسليم»',
      cancelled: 'بحالة «ملغى»',
    },
    payment: { paid: 'بلا مبلغ متبقٍ', unpaid: 'بمبلغ غير مدفوع' },
    orderTiming: { placed: 'مما سُجّل', overdue: 'مما فات موعده' },
    appointmentStatus: {
      booked: 'بحالة «محجوز»',
      done: 'بحالة «مكتمل»',
      no_show: 'بحالة «لم يحضر»',
      cancelled: 'بحالة «ملغى»',
    },
    channelKind: {
      whatsapp: 'على واتساب',
      instagram: 'على إنستغرام',
      messenger: 'على ماسنجر',
      webchat: 'على دردشة الموقع',
    },
    own: 'معك',
    fromToday: 'ابتداءً من اليوم',
    getOrderNumber: (orderNumber) => `بالرقم ${orderNumber}`,
    getCustomer: (name) => `باسم ${name}`,
    getStaff: (name) => `مع ${name}`,
    getDay: (day) => `يوم ${day}`,
    getDueDay: (day) => `ليوم ${day}`,
    getDayRange: (firstDay, lastDay) => `من ${firstDay} إلى ${lastDay}`,
    getTime: (time) => `الساعة ${time}`,
  },

  contact: 'هذه بيانات التواصل.',
  contactWithoutPhone: 'لا يوجد رقم محفوظ لهذا العميل.',
  severalContacts: 'وجدت أكثر من عميل.',
  reviewAction: 'راجع التفاصيل ثم أكّد.',

  askChoice: 'وجدت أكثر من نتيجة. أيّها تقصد؟',
  askNarrowerChoice: 'النتائج كثيرة. اختر واحدة من هذه، أو اذكر اسم العميل كاملاً.',
  askCustomer: 'أي عميل تقصد؟ اذكر اسمه أو رقمه.',
  askCustomerChoice: 'وجدت أكثر من عميل. من تقصد؟',
  askSimilarCustomer: 'لا يوجد عميل بهذا الاسم تماماً. إن كنت تقصد هذا فاختر بطاقته.',
  askFullName: 'يوجد عملاء كثيرون بهذا الاسم. اذكر الاسم كاملاً أو رقم الهاتف.',
  askOrderStatus: 'إلى أي حالة: جديد، قيد التحضير، جاهز، تم التسليم أم ملغى؟',
  askMessageText: 'ما نص الرسالة؟',
  askTime: 'في أي يوم وأي ساعة؟',
  askNewTime: 'هذا وقته الحالي. إلى متى أنقله؟',
  askDuration: `مدة الموعد من ${MIN_APPOINTMENT_DURATION_MIN} إلى ${MAX_APPOINTMENT_DURATION_MIN} دقيقة. كم تريدها؟`,
  askService: 'ما الخدمة المطلوبة؟ اكتب اسماً قصيراً.',
  askStaff: 'مع من يكون الموعد؟',
  askStaffChoice: (names) => `من تقصد: ${names.join(' أم ')}؟`,

  getUnknownCustomer: (name, projectType) => `${applyProjectWording('لم أجد عميلاً يطابق', projectType)} «${name}».`,
  getUnknownStaff: (name) => `لم أجد موظفاً متاحاً باسم «${name}». من تقصد؟`,
  unknownCard: 'لم أعرف أيّها تقصد. أعد الطلب مع اسم العميل.',
  permissionDenied: 'ليست لديك صلاحية لذلك. يمكن للمالك منحها من شاشة الفريق.',
  wrongProjectType: {
    orders: 'هذه عيادة، ففيها مواعيد وليس فيها طلبات.',
    appointments: 'هذا متجر، ففيه طلبات وليس فيه مواعيد.',
  },
  orderUnchanged: 'الطلب بهذه الحالة أصلاً.',
  appointmentNotBooked: 'هذا الموعد انتهى أو أُلغي فلا يمكن تغييره. يمكنني حجز موعد جديد.',
  bookingWithdrawn: 'لم تؤكّد هذا الحجز، فلم يُحجز شيء.',
  appointmentOverlap: 'هذا الوقت يتعارض مع موعد آخر. أي وقت آخر يناسبك؟',
  outsideBusinessHours: 'هذا الوقت خارج ساعات العمل. أي وقت آخر يناسبك؟',
  staffUnavailable: 'هذا الوقت خارج دوام مقدّم الخدمة أو في إجازته. أي وقت آخر يناسبك؟',
  staffNotBookable: 'هذا الموظف لم يعد يستقبل مواعيد. مع من يكون الموعد؟',
  noBookableStaff: 'لا يوجد من يستقبل المواعيد بعد. أضف موظفاً من شاشة المواعيد أولاً.',
  replyWindowClosed:
    'مرّت أكثر من 24 ساعة على آخر رسالة من العميل، فلن توصل القناة رسالتك. افتح المحادثة لترى الخيارات.',

  greeting: 'حيّاك الله.',
  unsupported: 'لا أستطيع المساعدة في هذا الطلب.',
  capabilityIntroduction: 'يمكنني:',
  noCapabilities: 'لتستفيد مني، اطلب من المالك صلاحية المحادثات أو الطلبات أو المواعيد.',
  capabilities: {
    inbox: 'عرض المحادثات وإرسال رسالة لعميل',
    orders: 'عرض الطلبات وتغيير حالتها',
    appointments: 'عرض المواعيد وحجزها ونقلها وإلغاؤها',
    contacts: 'البحث عن رقم عميل',
  },
};
