import type { SampleBusiness } from '../sample-business';
import { CLINIC_CONVERSATIONS } from './clinic-conversations';

export const CLINIC_DENTISTS = [
  { staffId: 'dr-rami', displayName: 'د. رامي السعدي', weeklyDayOff: 2, timeOffDayOffsets: { from: 20, to: 24 } },
  // This time off covers the last seeded days, so the calendar has appointments to move.
  { staffId: 'dr-lina', displayName: 'د. لينا الكيلاني', weeklyDayOff: 4, timeOffDayOffsets: { from: 7, to: 10 } },
];

export const CLINIC_SERVICES = {
  checkup: { name: 'كشفية', price: 15, durationMin: 30 },
  cleaning: { name: 'تنظيف وتلميع', price: 30, durationMin: 45 },
  filling: { name: 'حشوة تجميلية', price: 35, unit: 'سن', durationMin: 45 },
  rootCanal: { name: 'علاج عصب', price: 90, unit: 'سن', durationMin: 60 },
  bracesVisit: { name: 'متابعة تقويم', price: 20, durationMin: 30 },
  whitening: { name: 'تبييض', price: 120, unit: 'جلسة', durationMin: 60 },
};

export const CLINIC: SampleBusiness = {
  name: 'عيادة اللؤلؤة لطب الأسنان',
  type: 'clinic',
  timezone: 'Asia/Amman',
  hours: [0, 1, 2, 3, 4, 6].flatMap((day) => [
    { day, open: '09:00', close: '13:00' },
    { day, open: '15:00', close: '20:00' },
  ]),
  businessInfo: [
    'عيادة اللؤلؤة لطب الأسنان تعالج الكبار والأطفال.',
    'الأطباء: د. رامي السعدي (علاج العصب والزراعة) و د. لينا الكيلاني (التقويم وأسنان الأطفال).',
    'العنوان: عمّان، الشميساني، مجمع النخيل الطبي، الطابق 3. الهاتف: 065550200.',
  ].join('\n\n'),
  savedReplies: {
    ترحيب: 'أهلاً {الاسم}، كيف نساعدك اليوم؟',
    حضور: 'نرجو الحضور قبل الموعد بعشر دقائق، مع بطاقة التأمين إن وُجدت.',
  },
  faq: {
    hours: {
      question: 'ما هي أوقات دوام العيادة؟',
      answer: 'نستقبلكم من السبت إلى الخميس، من 9 صباحاً إلى 1 ظهراً ومن 3 إلى 8 مساءً. الجمعة عطلة.',
    },
    address: {
      question: 'أين تقع العيادة؟',
      answer: 'العيادة في الشميساني، مجمع النخيل الطبي، الطابق 3، ويوجد مصعد وموقف.',
    },
    checkup: { question: 'كم سعر الكشفية؟', answer: 'الكشفية 15 ديناراً وتشمل صورة الأشعة، وتُخصم من تكلفة العلاج.' },
    cleaning: { question: 'كم سعر تنظيف الأسنان؟', answer: 'التنظيف والتلميع بـ 30 ديناراً، ويستغرق 45 دقيقة.' },
    whitening: {
      question: 'كم تكلفة تبييض الأسنان؟',
      answer: 'جلسة التبييض في العيادة بـ 120 ديناراً ومدتها 60 دقيقة.',
    },
    braces: {
      question: 'هل يمكن تقسيط التقويم؟',
      answer: 'نعم، يبدأ التقويم من 700 دينار، بدفعة أولى 200 دينار والباقي على 10 أشهر.',
    },
    insurance: {
      question: 'هل تقبلون التأمين؟',
      answer: 'نقبل معظم شركات التأمين المحلية. أحضر بطاقتك لنتحقق من التغطية قبل العلاج.',
    },
    children: { question: 'هل تعالجون الأطفال؟', answer: 'نعم، تستقبل د. لينا الأطفال من عمر 3 سنوات.' },
  },
  catalog: CLINIC_SERVICES,
  employees: [
    { userId: 'manager', preset: 'manager' },
    { userId: 'reception', preset: 'operator' },
    { userId: 'agent', preset: 'agent', channelIds: ['instagram', 'messenger'] },
  ],
  channels: [
    { kind: 'whatsapp', name: 'واتساب العيادة', assistantEnabled: true },
    { kind: 'instagram', name: 'إنستغرام', assistantEnabled: true },
    { kind: 'messenger', name: 'صفحة فيسبوك', assistantEnabled: true },
    { kind: 'webchat', name: 'دردشة الموقع', assistantEnabled: true },
  ],
  conversations: CLINIC_CONVERSATIONS,
  walkInCustomers: [
    'وليد عودة',
    'رغد الحياري',
    'جميل نصار',
    'آية المومني',
    'سليم خوري',
    'تالا الرواشدة',
    'منير عبد الهادي',
    'جود الفاعوري',
  ].map((name, index) => ({ id: `patient-${index}`, name, phone: `+96279000025${index}` })),
  conversationsPerDay: 12,
};
