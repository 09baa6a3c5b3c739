import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createSearchTokens, matchesCustomerQuery } from './search-tokens';

it.each([
  ['أسامة الكيلاني', 'اسامه'],
  ['إيمان رؤوف', 'ايمان رووف'],
  ['نَجْوَى بركات', 'نجـــوي'],
  ['عبد العزيز الحمد', 'عبدالعزيز'],
  ['عبدالعزيز الحمد', 'عبد العز'],
  ['عبدالعزيز الحمد', 'عبد'],
  ['أبو بكر شاهين', 'ابوبكر'],
  ['ابوبكر شاهين', 'أبو بكر'],
  ['أبو بكر شاهين', 'بكر'],
  ['صلاح الدين حمدان', 'صلاحالدين'],
  ['نورالدين حمدان', 'نور الدين'],
  ['رامي الكيلاني', 'كيلاني'],
  ['رامي كيلاني', 'الكيلاني رامي'],
  ['رامي الكيلاني', 'الك'],
  ['🌷أم ليث', '\u200Fام ليث'],
  ['Zoé Al-Masri', 'MASRI zoe'],
  ['بقالة 007', 'بقاله ٠٠٧'],
])('finds the name %s by %s', (name, query) => {
  expect(matchesCustomerQuery({ name, phone: null }, query)).toBe(true);
});

it.each([
  ['رامي الكيلاني', 'امي'],
  ['رامي الكيلاني', 'رامي شاهين'],
  ['عبد الكريم سعد', 'كريم'],
  ['عبد الرحمن فضل الله', 'عبد الله'],
  ['علي سعد', 'الع'],
  ['رامي', ''],
  ['رامي', '.*'],
  ['رامي', '00'],
  ['رامي', 'constructor'],
])('does not find the name %s by %j', (name, query) => {
  expect(matchesCustomerQuery({ name, phone: '+962795550148' }, query)).toBe(false);
});

it.each(['0795550148', '٠٧٩ ٥٥٥ ٠١٤٨', '۰۷۹۵۵۵', '+962 (79) 555-0148', '00962795550148', '0148', '5550', 'رامي 0148'])(
  'finds a phone number by %s',
  (query) => {
    expect(matchesCustomerQuery({ name: 'رامي', phone: '+962795550148' }, query)).toBe(true);
  },
);

it('finds any name that has a letter by that name', () => {
  const names = fc.tuple(fc.string({ unit: 'grapheme' }), fc.constantFrom('س', 'a')).map((parts) => parts.join(' '));
  fc.assert(
    fc.property(names, (name) => matchesCustomerQuery({ name, phone: null }, name)),
    { seed: 1 },
  );
});

it('keeps each token of a name of 100 ligatures within the 1,500 bytes of a field name', () => {
  const customer = { name: 'ﷺ'.repeat(100), phone: null };
  const byteCounts = Object.keys(createSearchTokens(customer)).map((token) => new TextEncoder().encode(token).length);
  expect(Math.max(...byteCounts)).toBeLessThan(1500);
  expect(matchesCustomerQuery(customer, customer.name)).toBe(true);
});
