import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isReplyGrounded } from './reply-grounding';

const CASES = [
  {
    source: '9 to 5',
    grounded: ['من 9 إلى 5', 'من 9 صباحاً إلى 5 مساءً', 'من ٩ص لـ٥م', 'من 09:00 حتى 17:00', 'من التاسعة إلى الخامسة'],
    ungrounded: ['من 9 مساءً إلى 5 صباحاً', 'من 9 إلى 6', 'من 9:30 إلى 5', 'خلال 5 أيام', 'نعمل على مدار الساعة'],
  },
  {
    source: 'نفتح من 8:30 صباحاً حتى 10:45 مساءً، وفي العيد من 2 ظهراً إلى منتصف الليل.',
    grounded: ['نفتح الثامنة والنصف صباحاً', 'نسكر 11 إلا ربع بالليل', 'نغلق 22:45', 'نفتح 8.30 ص', 'حتى 12 ليلاً'],
    ungrounded: ['نفتح الثامنة صباحاً', 'نفتح 8:30 مساءً', 'من 2 فجراً', 'حتى 12 ظهراً', 'نغلق الحادية عشرة'],
  },
  {
    source: 'العباية 350 ريال سعودي، والتوصيل 22.5 ريال، وخصم 15% فوق 1,250 ريال.',
    grounded: [
      'العباية بتلتمية وخمسين',
      'العباية 350 ر.س',
      'التوصيل 22 ريال ونص',
      'التوصيل 22 ريالاً و50 هللة',
      'خصم خمستاشر في المية',
      'فوق ألف ومئتين وخمسين ريالاً',
      'فوق 1.250 ريال',
    ],
    ungrounded: [
      'العباية 350 دولار',
      'العباية 350 ريال قطري',
      'العباية €350',
      'خصم 15 ريال',
      'خصم 90%',
      'العباية بنصف السعر',
      'التوصيل بريالين',
      'التوصيل 225 ريال',
      'نقبل الدفع باليورو',
    ],
  },
  {
    source: 'التوصيل خلال 48 ساعة، والجلسة ساعة ونصف، والضمان سنة.',
    grounded: ['التوصيل خلال يومين', 'الجلسة 90 دقيقة', 'الجلسة ساعة و30 دقيقة', 'الضمان 12 شهراً'],
    ungrounded: ['التوصيل خلال 48 دقيقة', 'التوصيل خلال يوم', 'الجلسة نص ساعة', 'الضمان سنتين', 'خلال تلت ايام'],
  },
  {
    source: 'Cleaning is AED 200-300 and takes half an hour. Two-year warranty. A 500g box is $12.99.',
    grounded: ['بين مئتين وثلاثمئة درهم', 'يستغرق 30 دقيقة', 'الضمان سنتان', 'نصف كيلو بـ12.99 دولار', 'من 200 د.إ'],
    ungrounded: ['التنظيف 250 درهم', 'التنظيف 300 دولار', 'يستغرق ساعة', 'كيلو ونص بـ12.99 دولار', 'من 200 د.أ'],
  },
  {
    source: 'نعمل من الجمعة إلى الثلاثاء.',
    grounded: ['نعمل الأحد', 'يوم التلات فاتحين', 'من السبت للاثنين'],
    ungrounded: ['نعمل الخميس', 'يوم الاربع فاتحين', 'من الثلاثاء إلى الجمعة'],
  },
  {
    source: 'للتواصل 01012345678 أو +971 4 555 0123',
    grounded: ['رقمنا 010 1234 5678', 'رقمنا +20 101 234 5678', 'رقمنا (٠٤) ٥٥٥-٠١٢٣', 'رقمنا 0097145550123'],
    ungrounded: ['رقمنا 01012345679', 'رقمنا +966 4 555 0123', 'رقمنا 0101234567'],
  },
  {
    source: 'Info@Nour.example https://www.nour.example/Shop @nour_shop',
    grounded: ['راسلنا info@nour.example.', 'زورونا NOUR.example/Shop/', '[موقعنا](https://nour.example/Shop)'],
    ungrounded: [
      'راسلنا sales@nour.example',
      'زورونا nour.example/shop',
      'زورونا nour.example.test/Shop',
      'تابعونا @nour',
    ],
  },
  {
    source: 'الدور الرابع، مكتب 12. الصينية تكفي 8 أشخاص بسعر 70 جنيهاً.',
    grounded: ['الطابق 4 مكتب رقم 12', 'تكفي ثمانية أفراد'],
    ungrounded: ['الطابق الخامس', 'السعر 12 جنيهاً', 'فيها 8 قطع', 'عندنا 70 لوناً'],
  },
  {
    source: 'التوصيل بـ 15 ريالاً، والدفع بمدى.',
    grounded: ['نقبل بطاقات الخصم', 'بلاش تقلق، التوصيل متاح'],
    ungrounded: ['التوصيل مجاني', 'نوصله لك ببلاش', 'التوصيل بدون أي رسوم', 'أكيد، لك خصم خاص', 'وبالتخفيض يصير أرخص'],
  },
  {
    source: 'Free parking. Students get 10% off.',
    grounded: ['المواقف مجانية', 'لا توجد رسوم للمواقف', 'للطلاب خصم'],
    ungrounded: ['للطلاب خصم 20%'],
  },
  {
    source: 'نقبل الدفع نقداً وبالبطاقة.',
    grounded: [
      'يعطيك ألف عافية',
      'يا هلا ومية مرحبا',
      'نسعد بزيارتك مرة ثانية',
      'كل واحد يدفع كما يحب',
      'لا نطبق الحد الأدنى',
      '١- نقداً\n٢- بالبطاقة',
      '1) نقداً 2) بالبطاقة',
      'نقبل Apple Pay',
    ],
    ungrounded: ['نقسط على ست دفعات', 'عندنا ثلاثة فروع', 'الرسوم 7. شكراً لك', 'استخدم كود SAVE20'],
  },
];

describe.each(CASES)('with the source $source', ({ source, grounded, ungrounded }) => {
  it.each(grounded)('accepts %j', (reply) => expect(isReplyGrounded(reply, [source])).toBe(true));
  it.each(ungrounded)('rejects %j', (reply) => expect(isReplyGrounded(reply, [source])).toBe(false));
});

it.each(['', '👍', '200', 'It is 200', 'el se3er 200', 'The price is 200 يا غالي', 'قیمت تمیز کردن 200 است'])(
  'rejects the non-Arabic reply %j',
  (reply) => expect(isReplyGrounded(reply, ['200'])).toBe(false),
);

it('rejects a reply with an unresolved placeholder', () => {
  expect(isReplyGrounded('سجلنا رقمك [NUMBER_1]', ['1'])).toBe(false);
});

it('combines the facts of several sources', () => {
  expect(isReplyGrounded('السعر 80 ريالاً يوم السبت', ['السعر: 80', 'أسعارنا بالريال', 'نعمل السبت'])).toBe(true);
});

it('finds a fact at the end of 120,000 characters', () => {
  const source = `${'الكيلو 65 ريالاً. '.repeat(6700)}العلبة 91 ريالاً`;
  expect(isReplyGrounded('العلبة ٩١ ريالاً', [source])).toBe(true);
});

describe('properties', () => {
  const locale = fc.constantFrom('en-US', 'ar-EG', 'fa-IR', 'fr-FR');

  it('accepts a price in any notation exactly when its value is unchanged', () => {
    const cents = fc.integer({ min: 1, max: 99_999_999 });
    const difference = fc.constantFrom(0, 0, 1, 100, 100_000);
    const property = fc.property(cents, difference, locale, locale, (amount, offset, sourceLocale, replyLocale) => {
      const source = `السعر ${(amount / 100).toLocaleString(sourceLocale)} ريال`;
      const reply = `سعره ${((amount + offset) / 100).toLocaleString(replyLocale)} ريالاً`;
      expect(isReplyGrounded(reply, [source])).toBe(offset === 0);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('accepts a 12-hour time only with the correct half of the day', () => {
    // Without a leading zero, 10:00 to 12:59 may be either half of the day.
    const hours = fc.integer({ min: 1, max: 23 }).filter((hour) => hour < 10 || hour > 12);
    const property = fc.property(hours, fc.integer({ min: 10, max: 59 }), fc.boolean(), (hour, minute, isMorning) => {
      const source = `نفتح ${String(hour).padStart(2, '0')}:${minute}`;
      const reply = `نفتح ${hour % 12}:${minute} ${isMorning ? 'صباحاً' : 'مساءً'}`;
      expect(isReplyGrounded(reply, [source])).toBe(isMorning === hour < 12);
    });
    fc.assert(property, { seed: 2, numRuns: 300 });
  });

  it('rejects an invented discount after any text', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(isReplyGrounded(`${text} لك خصم 90% على كل شيء`, ['خصم 10% على 90 صنفاً'])).toBe(false);
    });
    fc.assert(property, { seed: 3, numRuns: 200 });
  });
});
