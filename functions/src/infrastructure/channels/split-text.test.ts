import fc from 'fast-check';
import { expect, it } from 'vitest';
import { splitText } from './split-text';

it.each([
  ['keeps text at the limit whole', 'abcde fghi', 'characters', ['abcde fghi']],
  ['prefers a line break', 'abcdef\ng h ijk', 'characters', ['abcdef', 'g h ijk']],
  ['splits at the last space', 'abc def ghijk', 'characters', ['abc def', 'ghijk']],
  ['splits a word that exceeds the limit', 'a bcdefghijkl', 'characters', ['a bcdefghi', 'jkl']],
  ['keeps an emoji sequence whole', 'abcd👨‍👩‍👧', 'characters', ['abcd', '👨‍👩‍👧']],
  ['keeps a letter with its diacritic', 'مرحباً', 'bytes', ['مرحب', 'اً']],
  ['returns no part for blank text', ' ', 'characters', []],
])('%s', (_description, text, unit, expected) => {
  expect(splitText(text, { maxSize: 10, unit })).toEqual(expected);
});

it('keeps every part within the limit and loses only whitespace', () => {
  const anyText = fc.string({ unit: fc.constantFrom('a', 'ش', '\u064e', ' ', '\r\n', '😀', '\u200d'), size: 'medium' });
  const property = fc.property(anyText, fc.integer({ min: 4, max: 30 }), (text, maxSize) => {
    const parts = splitText(text, { maxSize, unit: 'bytes' });
    expect(parts.filter((part) => part === '' || Buffer.byteLength(part) > maxSize)).toEqual([]);
    expect(parts.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

it('keeps an isolated number in one part', () => {
  const phoneNumber = '\u2066079 123 4567\u2069';
  expect(splitText(`اتصل بنا على ${phoneNumber}`, { maxSize: 22, unit: 'characters' })).toEqual([
    'اتصل بنا على',
    phoneNumber,
  ]);
});
