import { createLexicon, foldSpelling } from '@server/infrastructure/lexicon/lexicon';
import { matchTerms, type Term } from '@server/infrastructure/lexicon/match-terms';
import { applyRewrites, type Rewrite } from '@server/infrastructure/lexicon/rewrites';
import { listCalendarWords, listFunctionWords } from './context-words';
import type { Lexeme } from './lexeme';
import { listNumberWords } from './number-words';
import { listUnitWords } from './unit-words';

export type Token = Term<Lexeme>;

const CLITICS = '(?:(?<![ء-ي])[وف]?(?:لل|[بل]?(?:ال)?))?';
const NUMERAL_FORMS = [
  /24\/(?:7|24)(?![\d/])/,
  /(?<![\d/])(?:1\/[234]|3\/4)(?![\d/])/,
  /\d\d?[:h]\d\d(?!\d)/,
  /\d+(?:[.,٫٬]\d+)*/,
];
const WORD = new RegExp(`${CLITICS}(?:${NUMERAL_FORMS.map((form) => form.source).join('|')})|و?[a-z]+|[ء-ي]+|\\S`, 'g');
const SPACED_THOUSANDS = /(?<![\d:.,])\d{1,3}(?: \d{3}){1,3}(?![\d:])/g;

/** Applied before folding, which would merge د.إ with د.أ, ج.م with جم (grams), and 1½ into 11/2. */
const REWRITES_BEFORE_FOLDING: Rewrite[] = [
  [/(?<![ء-ي])د\. ?إ(?![ء-ي])/g, ' AED '],
  [/(?<![ء-ي])ج\. ?م(?![ء-ي])/g, ' EGP '],
  [/(?<=\d) ?(?=[½¼¾])/g, ' و'],
  [/\n/g, ' ; '],
];

const REWRITES_AFTER_FOLDING: Rewrite[] = [
  [/[*_"«»]/g, ' '],
  [/[‐-―−~]/g, '-'],
  [/٪/g, '%'],
  [/⁄/g, '/'],
  [/(?<=\d)،(?=\d{3}(?!\d))/g, ','],
  // Dotted abbreviations: ر.س, a.m.
  [/(?<![ء-يa-z])([ردلapl])\. ?([ء-يme])(?![ء-يa-z])\.?/g, '$1$2 '],
  // English compounds: 5-year, twenty-five, 3rd.
  [/(?<=\d|ty|one|two|three|five|six|ten)-(?=[a-z])|(?<=\d)(?:st|nd|rd|th)\b/g, ' '],
  // A detached particle is joined to its word: "و نصف", "بـ 50", "and a half".
  [/\band /g, 'و'],
  [/(?<![ء-ي])(و?(?:ب|ال)|و) +/g, '$1'],
];

const findLexeme = createLexicon(() => [
  ...listFunctionWords(),
  ...listCalendarWords(),
  ...listNumberWords(),
  ...listUnitWords(),
]);

function parseNumeral(text: string): Lexeme | undefined {
  if (!/^\d[\d.,٫٬:h]*$/.test(text)) return undefined;
  const [, hour, separator, minute] = /^(\d\d?)([:h.٫])(\d\d)$/.exec(text) ?? [];
  const hours = Number(hour) + Number(minute) / 60;
  if (separator === ':' || separator === 'h') return { type: 'clock', hours, isZeroPadded: text.startsWith('0') };
  const readings = [
    text.replace(/[,٬](?=\d{3}(?!\d))/g, '').replace(/[,٫]/g, '.'),
    // Dinars have three decimals and several countries group thousands with a point, so 1.500 has two readings.
    /^[1-9]\d{0,2}([.٫]\d{3})+(,\d+)?$/.test(text) ? text.replace(/[.٫]/g, '').replace(',', '.') : undefined,
  ];
  const values = readings.map(Number).filter((value) => !Number.isNaN(value));
  return {
    type: 'numeral',
    // A dotted date or a list has no single value, but its digits must still match.
    values: values.length > 0 ? values : [Number(text.replace(/\D/g, ''))],
    hours: separator ? hours : undefined,
  };
}

export function tokenize(text: string): Token[] {
  const folded = applyRewrites(foldSpelling(applyRewrites(text, REWRITES_BEFORE_FOLDING)), REWRITES_AFTER_FOLDING);
  const words = folded.replace(SPACED_THOUSANDS, (numeral) => numeral.replaceAll(' ', '')).match(WORD) ?? [];
  return matchTerms(words, (stem) => findLexeme(stem) ?? parseNumeral(stem));
}

/** Returns the lexeme of `token` if it has the given `type`. */
export function getLexeme<Type extends Lexeme['type']>(
  token: Token | undefined,
  type: Type,
): Extract<Lexeme, { type: Type }> | undefined {
  return token?.entry?.type === type ? (token.entry as Extract<Lexeme, { type: Type }>) : undefined;
}

/** The tokens from `start` up to but excluding `end`. */
export interface Span {
  start: number;
  end: number;
}

/** Whether two spans are the ends of a range: "A إلى B", "A لـB" or "بين A وB". */
export function isRange(tokens: Token[], first: Span, second: Span): boolean {
  if (second.start === first.end + 1) return getLexeme(tokens[first.end], 'to') !== undefined;
  if (second.start !== first.end) return false;
  const secondToken = tokens[second.start];
  const followsBetween = getLexeme(tokens[first.start - 1], 'between') !== undefined;
  return secondToken?.hasConjunction ? followsBetween : secondToken?.preposition === 'ل';
}
