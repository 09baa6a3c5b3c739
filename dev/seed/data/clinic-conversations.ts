import type { SampleConversation } from '../sample-business';
import { CLOSE_STEP, draftRecord, receiveMessage, sendFaqAnswer, sendHoldingLine, sendReply } from './steps';

export const CLINIC_CONVERSATIONS: SampleConversation[] = [
  {
    id: 'hala',
    kind: 'whatsapp',
    name: 'هلا المجالي',
    phone: '+962790000201',
    note: 'حساسية من البنسلين',
    ageMin: 2,
    steps: [
      receiveMessage('قديش تنظيف الأسنان؟'),
      sendFaqAnswer('cleaning'),
      receiveMessage('تمام، احجزولي أقرب موعد بعد العصر'),
      draftRecord({ items: [{ id: 'cleaning', qty: 0 }], time: '16:00' }),
    ],
  },
  {
    id: 'ahmad',
    kind: 'whatsapp',
    name: 'أحمد الصمادي',
    phone: '+962790000202',
    ageMin: 12,
    steps: [receiveMessage('ضرسي بوجعني كثير من مبارح وخدي ورمان، شو أعمل؟'), sendHoldingLine('urgent')],
  },
  {
    id: 'leen',
    kind: 'instagram',
    name: 'Leen Barakat',
    ageMin: 35,
    steps: [receiveMessage('التقويم عندكم بالتقسيط؟'), sendFaqAnswer('braces')],
  },
  {
    id: 'um-karam',
    kind: 'messenger',
    name: 'أم كرم',
    ageMin: 80,
    steps: [
      receiveMessage('بتعالجوا أطفال؟ ابني عمره ٥ سنين'),
      sendFaqAnswer('children'),
      receiveMessage('ممكن أحكي مع السكرتيرة؟'),
      sendHoldingLine('customer_request'),
      sendReply('reception', 'أهلاً أم كرم، معك هبة. الزيارة الأولى تعارف وفحص بس، عشان كرم يرتاح للدكتورة.'),
    ],
  },
  {
    id: 'ziad',
    kind: 'webchat',
    name: 'زياد',
    ageMin: 240,
    steps: [receiveMessage('هل تقبلون التأمين؟'), sendFaqAnswer('insurance')],
  },
  {
    id: 'nadia',
    kind: 'whatsapp',
    name: 'نادية حجازي',
    phone: '+962790000203',
    ageMin: 1700,
    steps: [
      receiveMessage('بحتاج فاتورة مختومة لشركة التأمين'),
      sendHoldingLine('no_answer'),
      sendReply('reception', 'جاهزة عند الاستقبال، بتقدري تستلميها بأي وقت خلال الدوام.'),
      CLOSE_STEP,
    ],
  },
];
