import type { SampleBusiness } from '../sample-business';
import { SHOP_CONVERSATIONS } from './shop-conversations';

const BY_KILO = { unit: 'كيلو', soldByWeight: true };

export const SHOP: SampleBusiness = {
  name: 'حلويات الريحان',
  type: 'shop',
  timezone: 'Asia/Amman',
  hours: [
    ...[0, 1, 2, 3, 6].map((day) => ({ day, open: '09:00', close: '23:00' })),
    { day: 4, open: '09:00', close: '01:00' },
    { day: 5, open: '14:00', close: '23:00' },
  ],
  businessInfo: [
    'حلويات الريحان محل عائلي للحلويات الشرقية والكيك، نخبز كل صباح بالسمن البلدي.',
    'العنوان: عمّان، الصويفية، شارع الوكالات، عمارة 14. يوجد موقف مجاني خلف المحل.',
    'الهاتف: 065550100.',
  ].join('\n\n'),
  savedReplies: {
    ترحيب: 'أهلاً {الاسم}، كيف نخدمك اليوم؟',
    جاهز: 'طلبك جاهز يا {الاسم}، ويمكنك استلامه من المحل الآن.',
    موقع: 'أرسل لنا موقعك من فضلك لنوصل الطلب إليك.',
  },
  faq: {
    hours: {
      question: 'ما هي أوقات الدوام؟',
      answer: 'نفتح يومياً من 9 صباحاً حتى 11 مساءً، والخميس حتى 1 بعد منتصف الليل، والجمعة من 2 ظهراً.',
    },
    address: {
      question: 'أين يقع المحل؟',
      answer: 'نحن في عمّان، الصويفية، شارع الوكالات، عمارة 14، ويوجد موقف مجاني خلف المحل.',
    },
    delivery: {
      question: 'هل عندكم توصيل؟',
      answer: 'نوصل داخل عمّان خلال 60 دقيقة. رسوم التوصيل 2 دينار، وهو مجاني للطلبات فوق 25 ديناراً.',
    },
    kunafa: {
      question: 'كم سعر كيلو الكنافة؟',
      answer: 'كيلو الكنافة الناعمة أو الخشنة بـ 8 دنانير، وبالقشطة 9 دنانير.',
    },
    baklava: { question: 'كم سعر البقلاوة؟', answer: 'كيلو البقلاوة المشكّلة بـ 14 ديناراً، وبالفستق الحلبي 18 ديناراً.' },
    cake: {
      question: 'هل تجهزون كيك للمناسبات؟',
      answer: 'نعم، نجهز الكيك حسب الطلب قبل الموعد بـ 48 ساعة. يبدأ السعر من 20 ديناراً لقالب يكفي 10 أشخاص.',
    },
    payment: { question: 'ما هي طرق الدفع؟', answer: 'نقبل الدفع نقداً وبالبطاقة وعبر كليك، في المحل وعند التوصيل.' },
    sugarFree: {
      question: 'هل توجد حلويات بدون سكر؟',
      answer: 'نعم، عندنا معمول بالتمر وبرازق بدون سكر مضاف، والكيلو بـ 11 ديناراً.',
    },
    allergy: {
      question: 'هل الحلويات مناسبة لحساسية المكسرات؟',
      answer: 'كل أصنافنا تُحضَّر في مطبخ فيه مكسرات وسمسم، لذلك لا نضمن خلوّها منها.',
    },
  },
  catalog: {
    kunafa: { name: 'كنافة ناعمة', price: 8, ...BY_KILO },
    coarseKunafa: { name: 'كنافة خشنة', price: 8, ...BY_KILO },
    creamKunafa: { name: 'كنافة بالقشطة', price: 9, ...BY_KILO },
    baklava: { name: 'بقلاوة مشكّلة', price: 14, ...BY_KILO },
    pistachioBaklava: { name: 'بقلاوة بالفستق الحلبي', price: 18, ...BY_KILO },
    harissa: { name: 'هريسة', price: 5.5, ...BY_KILO },
    barazek: { name: 'برازق', price: 4.5, unit: 'علبة' },
    warbat: { name: 'وربات', price: 0.375, unit: 'حبة' },
    qatayef: { name: 'قطايف', price: 3, ...BY_KILO, available: false },
  },
  employees: [
    { userId: 'manager', preset: 'manager' },
    { userId: 'sales', preset: 'operator' },
    { userId: 'agent', preset: 'agent' },
  ],
  channels: [
    { kind: 'whatsapp', name: 'واتساب المحل', assistantEnabled: true },
    { kind: 'instagram', name: 'إنستغرام', assistantEnabled: true },
    { kind: 'messenger', name: 'صفحة فيسبوك', assistantEnabled: false },
    { kind: 'webchat', name: 'دردشة الموقع', assistantEnabled: true },
  ],
  conversations: SHOP_CONVERSATIONS,
  walkInCustomers: [
    { id: 'abu-khaled', name: 'أبو خالد الطراونة', phone: '+962790000151' },
    { id: 'al-ofoq', name: 'شركة الأفق للاستشارات الهندسية', phone: '+962790000152' },
  ],
  conversationsPerDay: 26,
};
