import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { redactPersonalData, restorePersonalData } from './personal-data';

describe('redactPersonalData', () => {
  it.each([
    '0501234567',
    '٠٥٠١٢٣٤٥٦٧',
    '۰۵۰ ۱۲۳ ۴۵۶۷',
    '０５０１２３４５６７',
    '+966 50\u200E 123\u00A04567',
    '(050) 123-4567',
    '06.12.34.56.78',
    '06-12-34-56-78',
    '050,123,4567',
    '03/123456',
    '5550-6600',
    '5500-6600',
    '22 123 000',
    '22.123.000',
    '22,123,456',
    '03/12 34 56',
    '03/12/34 56',
    '079, 987, 6543',
    '+962 79، 987، 6543',
    '079:987:6543',
    '99123000',
    '4111 1111 1111 1111',
    '4111,1111,1111,1111',
    '4111\n1111\n1111\n1111',
    '050\n123 4567',
    '0️⃣5️⃣0️⃣1️⃣2️⃣3️⃣4️⃣5️⃣6️⃣7️⃣',
    '784-1990-1234567-1',
    'SA03 8000 0000 6080 1016 7519',
    'JO94CBJO0010000000000131000302',
  ])('replaces the number %s', (value) => {
    expect(redactPersonalData(`رقمي${value} شكراً`)).toEqual({
      text: 'رقمي[NUMBER_1] شكراً',
      placeholders: { '[NUMBER_1]': value },
    });
    expect(redactPersonalData(value).text).toBe('[NUMBER_1]');
  });

  it.each([
    'Sara.x+1@mail.example.com',
    'ali٩٩@example.com',
    '0501234567@example.com',
    'ali @ example.com',
    'ali@example,com',
    'ali@gmail',
  ])('replaces the e-mail address %s', (value) => {
    expect(redactPersonalData(`بريدي${value}.`)).toEqual({
      text: 'بريدي[EMAIL_1].',
      placeholders: { '[EMAIL_1]': value },
    });
  });

  it.each([
    'طلب رقم 123456',
    '1500000 دينار',
    '1,500,000',
    '1.500.000',
    '12500.50 ريال',
    '15000-25000',
    '5500-6600 ريال',
    'ميزانيتي ٥٥٠٠-٦٦٠٠',
    '22 500 000 ل.ل',
    'IQD 2500000',
    '2.500 - 3.750 د.ك',
    '250 500 1000 غرام',
    'مقاسات 38 40 42 44',
    '15/12 - 20/12',
    '15/12 10:30',
    '15/12 150 حبة',
    '15/12 2027',
    'اتصل 09:00-13:00',
    'كود الخصم 2027',
    '9:00-13:00',
    '9.30-11.30',
    '٢٠٢٧/٠١/٠٧',
    '20-12-2027 10:30',
    'مقاس 38 40 42',
    '1500, 2500, 3500',
    'is @nour_shop yours?',
  ])('keeps %s', (text) => {
    expect(redactPersonalData(text)).toEqual({ text, placeholders: {} });
  });

  it.each([
    ['2027-01-07 0501234567', '2027-01-07 [NUMBER_1]'],
    ['0501234567 10:30', '[NUMBER_1] 10:30'],
    ['0501234500 ريال', '[NUMBER_1] ريال'],
    ['050 123 4567 2 كيلو', '[NUMBER_1] 2 كيلو'],
    ['رقمي 0501234567\n12 كنافة', 'رقمي [NUMBER_1]\n12 كنافة'],
    ['079, 987, 6543, 12 حبة', '[NUMBER_1], 12 حبة'],
    ['عدد 3 0501234567 15/1', 'عدد 3 [NUMBER_1] 15/1'],
    ['15/1 0501234567', '15/1 [NUMBER_1]'],
    ['رقمي 5500-6600 دينار', 'رقمي [NUMBER_1] دينار'],
    ['my number is 555, 123, 4567', 'my number is [NUMBER_1]'],
    ['cvv 123', 'cvv [NUMBER_1]'],
    ['CVC:1234', 'CVC:[NUMBER_1]'],
    ['والرقم السري هو ٤٣٢١', 'والرقم السري هو [NUMBER_1]'],
    ['رمز الأمان 987 والسعر 250', 'رمز الأمان [NUMBER_1] والسعر 250'],
  ])('replaces only the personal data in %s', (text, expected) => {
    expect(redactPersonalData(text).text).toBe(expected);
  });

  it('gives a repeated value one placeholder', () => {
    expect(redactPersonalData('0501234567 أو 0507654321 أو 0501234567').text).toBe(
      '[NUMBER_1] أو [NUMBER_2] أو [NUMBER_1]',
    );
  });

  it('does not assign a placeholder that the text already contains', () => {
    expect(redactPersonalData('[NUMBER_1] و 0501234567')).toEqual({
      text: '[NUMBER_1] و [NUMBER_2]',
      placeholders: { '[NUMBER_2]': '0501234567' },
    });
  });

  it('leaves no digit of a phone number in any digit script and grouping', () => {
    const zeroCodePoint = fc.constantFrom(0x30, 0x660, 0x6f0);
    const separator = fc.constantFrom('', ' ', '-', '.', ' - ', '\u200F ', '\u00A0');
    const grouping = fc.constantFrom(/(...)(...)(....)/, /(..)(..)(..)(..)(..)/, /(..)(....)(....)/, /(....)(......)/);
    const property = fc.property(
      fc.stringMatching(/^0\d{9}$/),
      zeroCodePoint,
      separator,
      grouping,
      (digits, zero, gap, pattern) => {
        const phoneNumber = pattern
          .exec(digits)
          .slice(1)
          .join(gap)
          .replace(/\d/g, (digit) => String.fromCodePoint(zero + Number(digit)));
        expect(redactPersonalData(`رقمي ${phoneNumber}`).text).toBe('رقمي [NUMBER_1]');
        expect(redactPersonalData(phoneNumber).text).toBe('[NUMBER_1]');
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('restorePersonalData', () => {
  it('restores known placeholders and keeps unknown ones', () => {
    expect(restorePersonalData('[EMAIL_1] [NUMBER_9]', { '[EMAIL_1]': '$&@example.com' })).toBe(
      '$&@example.com [NUMBER_9]',
    );
  });

  it('inverts redactPersonalData for any text', () => {
    const fragment = fc.oneof(
      fc.constantFrom('[NUMBER_1]', '[EMAIL_2]', '[NUMBER_', '1', ']', ' ', '0501234567', 'a@example.com'),
      fc.string({ unit: 'grapheme', maxLength: 4 }),
    );
    const property = fc.property(fc.array(fragment), (fragments) => {
      const { text, placeholders } = redactPersonalData(fragments.join(''));
      expect(restorePersonalData(text, placeholders)).toBe(fragments.join(''));
    });
    fc.assert(property, { seed: 2, numRuns: 1000 });
  });
});
