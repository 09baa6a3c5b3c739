import { needsTranslation } from '@tafaddal/domain';
import { expect, it } from 'vitest';
import { acceptTranslation } from './translation-prompt';

const SOURCE = { question: 'كاش أو visa؟', answer: 'From 9 to 5 for 2.500 KD, see shop.example.com/menu' };
const ARABIC_ANSWER = 'من ٩ إلى 5 بسعر 2.500 دينار، انظر shop.example.com/menu';

it('accepts equal numbers in any digit script, and keeps a field that has Arabic as written', () => {
  expect(acceptTranslation(SOURCE, { question: 'خصم', answer: ARABIC_ANSWER })).toEqual({
    ...SOURCE,
    answer: ARABIC_ANSWER,
  });
});

it.each([
  ['swaps two numbers', ARABIC_ANSWER.replace('٩ إلى 5', '5 إلى 9')],
  ['drops a decimal point', ARABIC_ANSWER.replace('2.500', '2500')],
  ['changes a decimal point', ARABIC_ANSWER.replace('2.500', '2,500')],
  ['adds a number', `${ARABIC_ANSWER} وخصم 90%`],
  ['changes a link', ARABIC_ANSWER.replace('shop.', 'pay.')],
  ['adds an address', `${ARABIC_ANSWER} pay@example.com`],
  ['is not Arabic', SOURCE.answer],
])('rejects a translation that %s', (_description, answer) => {
  expect(acceptTranslation(SOURCE, { question: '', answer })).toBeNull();
});

it.each(['كاش أو visa', '+962 6 555 0100', 'https://example.com/menu', '@rayhan info@example.com'])(
  'does not translate "%s"',
  (answer) => expect(needsTranslation({ question: '', answer })).toBe(false),
);
