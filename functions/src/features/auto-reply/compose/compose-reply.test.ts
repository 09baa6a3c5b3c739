import { describe, expect, it } from 'vitest';
import { EMPTY_PLAN, type ReplyPlan } from '../reply-plan';
import type { ReplyData } from './compose-answer';
import { composeReply } from './compose-reply';

const createHours = (days: number[], open: string, close: string) => days.map((day) => ({ day, open, close }));

const RAMADAN = {
  name: 'رمضان',
  from: '2030-01-05',
  to: '2030-02-03',
  hours: createHours([0, 1, 2, 3, 4, 5, 6], '20:00', '02:00'),
};
const CLOSURE = { name: 'الجرد', from: '2030-01-17', to: '2030-01-17', hours: [] };

const DATA: ReplyData = {
  project: {
    type: 'shop',
    timezone: 'Asia/Kuwait',
    currency: 'KWD',
    hours: createHours([0, 1, 2, 3, 4], '09:00', '17:00'),
    businessInfo: '',
  },
  faqEntries: [
    { id: 'hours', question: 'متى تفتحون؟', answer: 'من التاسعة إلى الخامسة.' },
    { id: 'delivery', question: 'هل توصلون؟', answer: 'نعم.' },
  ],
  catalogItems: [
    { id: 'kunafa', name: 'كنافة', unit: 'كيلو', price: 2.5, available: true },
    { id: 'cake', name: 'كيك', unit: '', price: 1200, available: true },
    { id: 'qatayef', name: 'قطايف', unit: '', price: 3, available: false },
  ],
  // Wednesday 12:00 in Kuwait.
  now: new Date('2030-01-16T09:00:00Z'),
};

const compose = (choices: Partial<ReplyPlan>, project: Partial<ReplyData['project']> = {}) =>
  composeReply({ ...EMPTY_PLAN, ...choices }, { ...DATA, project: { ...DATA.project, ...project } }).message;

it('writes prices with the decimals of the currency, and sums only available items that have a quantity', () => {
  const prices = Object.entries({ kunafa: 0.5, cake: 2, qatayef: 1 }).map(([id, qty]) => ({ id, qty }));
  expect(compose({ prices }).text.split('\n')).toEqual([
    'قطايف: غير متوفر حالياً',
    'كنافة (كيلو): 2.500 د.ك × 0.5 = 1.250 د.ك',
    'كيك: 1200 د.ك × 2 = 2400 د.ك',
    'مجموع الأصناف: 2401.250 د.ك',
  ]);
  expect(compose({ prices, hasOmittedPrices: true }).text).not.toContain('مجموع');
  expect(compose({ prices: [{ id: 'kunafa', qty: 0 }] }, { currency: 'SAR' }).text).toBe('كنافة (كيلو): 2.50 ر.س');
});

describe('hours', () => {
  it.each([
    ['now', [], 'نحن مفتوحون الآن، ونغلق اليوم الأربعاء الساعة 5:00 مساءً.'],
    ['2030-01-18', [], 'أوقات العمل:\nالجمعة 18 يناير: مغلق'],
    ['2031-01-01', [], 'أوقات العمل:\nالأربعاء 1 يناير 2031: من 9:00 صباحاً إلى 5:00 مساءً'],
    [
      'now',
      [RAMADAN],
      'نحن مغلقون الآن، ونفتح اليوم الأربعاء الساعة 8:00 مساءً.\nالأربعاء 16 يناير (رمضان): من 8:00 مساءً إلى 2:00 صباحاً',
    ],
    [
      'week',
      [RAMADAN, CLOSURE],
      [
        'أوقات العمل:',
        'الأربعاء 16 يناير (رمضان): من 8:00 مساءً إلى 2:00 صباحاً',
        'الخميس 17 يناير (الجرد): مغلق',
        'الجمعة 18 يناير إلى الثلاثاء 22 يناير (رمضان): من 8:00 مساءً إلى 2:00 صباحاً',
      ].join('\n'),
    ],
  ])('describes hours=%s (case %#)', (hours, hoursExceptions, expected) => {
    expect(compose({ hours }, { hoursExceptions }).text).toBe(expected);
  });

  it('adds dated hours to an entry about the hours, and to no other', () => {
    expect(compose({ faqIds: ['hours'] }, { hoursExceptions: [CLOSURE] }).text).toContain(
      'الخميس 17 يناير (الجرد): مغلق',
    );
    expect(compose({ faqIds: ['delivery'] }, { hoursExceptions: [CLOSURE] }).text).toBe('هل توصلون؟\nنعم.');
  });

  it.each([
    ['حياكم من التاسعة للخامسة', { statesHours: true }],
    ['حياكم من التاسعة للخامسة', { hours: 'now' }],
    ['حياكم كل يوم عدا الجمعة', {}],
    ['حياكم ٩ص - ٥م', {}],
    ['حياكم من العصر حتى منتصف الليل', {}],
    ['نخدمكم على مدار الساعة', {}],
  ])('adds dated hours to the passage %s with the choices %o', (businessInfo, choices) => {
    const plan = { passageIndexes: [0], promptPassages: [businessInfo], ...choices };
    expect(compose(plan, { businessInfo, hoursExceptions: [CLOSURE] }).text).toContain('الخميس 17 يناير (الجرد): مغلق');
  });

  it('hands over if the business has entered none', () => {
    expect(compose({ hours: 'now' }, { hours: [] })).toMatchObject({ handoverReason: 'no_answer', sources: [] });
  });

  it('names the opening after a closure and a weekend in the holding line', () => {
    const hoursExceptions = [{ ...CLOSURE, from: '2030-01-16' }];
    expect(compose({ handoverReason: 'no_answer' }, { hoursExceptions }).text).toContain(
      'يوم الأحد 20 يناير الساعة 9:00 صباحاً',
    );
  });
});

it.each([
  ['moved', 'جديد\n\nأول\n\nثان', { text: 'ثان' }],
  ['rewritten', 'أول\n\nمعدل', { text: 'معدل' }],
  ['deleted', 'أول', { handoverReason: 'no_answer' }],
])('follows a passage that was %s during the request', (_description, businessInfo, expected) => {
  expect(compose({ passageIndexes: [1], promptPassages: ['أول', 'ثان'] }, { businessInfo })).toMatchObject(expected);
});
