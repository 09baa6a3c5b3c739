import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { normalizeDigits, normalizeText, removeInvisibleCharacters } from './normalize';

describe('normalizeDigits', () => {
  it('converts Arabic-Indic and Persian digits and nothing else', () => {
    expect(normalizeDigits('٠١٢٣٤٥٦٧٨٩ ۰۱۲۳۴۵۶۷۸۹ ١٢٫٥ ريالاً')).toBe('0123456789 0123456789 12٫5 ريالاً');
  });

  it('preserves the length of any text', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(normalizeDigits(`${text}٣۴`)).toHaveLength(text.length + 2);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('removeInvisibleCharacters', () => {
  it('removes bidirectional and zero-width characters and keeps whitespace', () => {
    expect(removeInvisibleCharacters('\uFEFF\u202A+966\u200E 50\u202C\n\u2067نور\u200B\u2069\u061C')).toBe(
      '+966 50\nنور',
    );
  });
});

describe('normalizeText', () => {
  it.each([
    ['alef variants', 'أحمد إيمان آمنة ٱلله', 'احمد ايمان امنه الله'],
    ['hamza carriers', 'مؤمن هانئ', 'مومن هاني'],
    ['alef maksura', 'مصطفى', 'مصطفي'],
    ['Persian letters', 'کریم', 'كريم'],
    ['diacritics and tatweel', 'مُحَمَّـــدٌ', 'محمد'],
    ['presentation forms', '\uFEB3\uFEFC\uFEE1', 'سلام'],
    ['letter case and accents', 'HÉLÈNE', 'helene'],
    ['digits and whitespace', ' \u200Fطلب\u00A0\n ٤٢ ', 'طلب 42'],
  ])('folds %s', (_description, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });

  it('is idempotent', () => {
    const property = fc.property(fc.stringMatching(/^[ -~\u00A0-\u017F\u0600-\u06FF\uFE70-\uFEFF]*$/), (text) => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    });
    fc.assert(property, { seed: 2, numRuns: 500 });
  });
});
