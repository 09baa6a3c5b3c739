import fc from 'fast-check';
import { expect, it } from 'vitest';
import { splitPassages } from './passages';

it('splits at blank lines, also those with spaces, carriage returns or direction marks', () => {
  expect(splitPassages('أ\nب\n\n\nج\r\n \r\nد\n\u200F\nهـ\n')).toEqual(['أ\nب', 'ج', 'د', 'هـ']);
  expect(splitPassages('')).toEqual([]);
});

it('splits a long paragraph at a line end, or else at a sentence end that is no abbreviation', () => {
  const sentence = `${'كلمة '.repeat(60)}بـ 2.500 د.ك. عند د. سارة ${'كلمة '.repeat(60)}فقط.`;
  expect(splitPassages(`عنوان\n${sentence} ${sentence}`)).toEqual(['عنوان', sentence, sentence]);
});

it('loses only whitespace, and keeps each passage within 1,000 characters', () => {
  const tokens = fc.constantFrom('كلمة'.repeat(70), ' ', '. ', '\n', '\n\n', '؟');
  const property = fc.property(fc.array(tokens, { maxLength: 60, size: 'max' }), (parts) => {
    const passages = splitPassages(parts.join(''));
    expect(passages.join('').replace(/\s/g, '')).toBe(parts.join('').replace(/\s/g, ''));
    expect(passages.filter(({ length }) => length === 0 || length > 1000)).toEqual([]);
  });
  fc.assert(property, { seed: 1 });
});
