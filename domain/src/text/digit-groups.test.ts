import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isolateDigitGroups, joinDigitGroups, separateDigitGroups } from './digit-groups';
import { findLinks } from './links';
import { removeInvisibleCharacters } from './normalize';

const MARKS = { '<': '\u2066', '>': '\u2069', '{': '\u202D', '}': '\u202C' };

it.each([
  'اتصل على <+962 79 123 4567>.',
  'رقمنا <+962791234567> أو <(06) 555-1234>',
  'رقمنا <{٠٧٩ ١٢٣ ٤٥٦٧}>',
  '<+212 6 12 34 56 78>',
  'رقمنا (<079 123 4567>)',
  'رقمي <079 123 4567> 10:30',
  'رقمي <079 123 4567> 2 كيلو',
  'يوم <2027-01-08>',
  'زوروا https://example.com/عرض-079-123-4567 <079 123 4567>',
  'راسلونا 079-1234567@example.com',
  'الحساب JO94 CBJO 0010 0000 0000',
  'من 9 - 5 ومن 09:00-13:00 بسعر 1,250,000 أو 0791234567',
  'Call +962 79 123 4567',
])('marks %s', (pattern) => {
  const expected = pattern.replace(/[<>{}]/g, (symbol) => MARKS[symbol]);
  expect(isolateDigitGroups(removeInvisibleCharacters(expected))).toBe(expected);
});

it('is idempotent, and changes no visible character or link', () => {
  const word = fc.constantFrom(
    'رقم',
    '+962',
    '79',
    '123-4567',
    '٠٧٩',
    '10:30',
    'https://wa.me/962-79-1234567',
    'a.com',
    '\n',
  );
  const listUrls = (text) => findLinks(text).map(({ href }) => href);
  const property = fc.property(fc.array(word), (words) => {
    const text = words.join(' ');
    const markedText = isolateDigitGroups(text);
    expect(isolateDigitGroups(markedText)).toBe(markedText);
    expect(removeInvisibleCharacters(markedText)).toBe(text);
    expect(listUrls(markedText)).toEqual(listUrls(text));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

it.each(['رقمنا 079_123_4567 فقط', '٠٧٩_١٢٣_٤٥٦٧', 'مقاس 40 42', 'الحساب JO94 0010 0000', '+962 79 123 4567'])(
  'joins %s for editing, and restores it',
  (pattern) => {
    const text = pattern.replaceAll('_', ' ');
    expect(joinDigitGroups(text)).toBe(pattern.replaceAll('_', '\u00A0'));
    expect(separateDigitGroups(joinDigitGroups(text))).toBe(text);
  },
);
