import type { Locale } from '@tafaddal/domain';

export type Direction = 'ltr' | 'rtl';

const RTL_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const ISOLATED_TEXT = /[\u2066-\u2068][^\u2069]*\u2069/g;

export function getLocaleDirection(locale: Locale): Direction {
  return locale === 'ar' ? 'rtl' : 'ltr';
}

/** The direction of the first letter of `text`, or null if it has only digits, punctuation or emoji. */
export function getTextDirection(text: string): Direction | null {
  const firstLetter = /\p{L}/u.exec(text)?.[0];
  if (!firstLetter) return null;
  return RTL_LETTER.test(firstLetter) ? 'rtl' : 'ltr';
}

/** The direction of the sentence around the isolated parts of `text`, or null if it has none. */
export function getSentenceDirection(text: string): Direction | null {
  const sentence = text.replace(ISOLATED_TEXT, '');
  return sentence === text ? null : getTextDirection(sentence);
}

/** Keeps a phone number, an address or a code left to right inside right-to-left text. */
export function isolateLtr(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Joins `items` in the direction of the first one. In the opposite direction a comma would touch an item's number. */
export function joinInTextDirection(items: string[]): string {
  const isRtl = getTextDirection(items[0] ?? '') === 'rtl';
  return isRtl ? `\u2067${items.join('، ')}\u2069` : isolateLtr(items.join(', '));
}

/** The direction of an editable `text`. A phone number alone is left to right, so that its `+` and groups keep their order. */
export function getInputDirection(text: string, layoutDirection: Direction): Direction {
  return getTextDirection(text) ?? (/^\+|\d[ -]\d/.test(text) ? 'ltr' : layoutDirection);
}
