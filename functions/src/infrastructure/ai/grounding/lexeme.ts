import type { TermList } from '@server/infrastructure/lexicon/lexicon';

export interface Unit {
  kind: 'currency' | 'percentage' | 'duration' | 'measure' | 'count';
  /** Amounts are comparable when their units share a base unit, such as `minute` or `riyal`. */
  baseUnit: string;
  /** The number of base units in this unit. */
  factor: number;
  /** The ISO 4217 code, when the text names a currency's country. */
  currencyCode?: string;
}

export type DayPeriod = 'morning' | 'noon' | 'evening' | 'night' | 'midnight';

/** The meaning of a word, phrase or numeral. */
export type Lexeme =
  /** `values` has two readings for 1.500. `hours` is the reading of 9.30 as a time. */
  | { type: 'numeral'; values: number[]; hours?: number }
  | { type: 'clock'; hours: number; isZeroPadded: boolean }
  | { type: 'cardinal'; value: number }
  | { type: 'scale'; value: number }
  | { type: 'fraction'; value: number }
  | { type: 'ordinal'; value: number }
  /** `count` is the number that the word form states by itself: 1 for a singular and 2 for a dual. */
  | { type: 'unit'; unit: Unit; count?: number; isAbbreviation?: boolean }
  | { type: 'period'; period: DayPeriod }
  /** An ambiguous name is also another word: الحد is both Sunday and "the limit". */
  | { type: 'weekday'; day: number; isAmbiguous: boolean }
  | { type: 'everyDay' }
  | { type: 'alwaysOpen' }
  | { type: 'hourLabel' }
  /** A noun whose number identifies rather than counts: floor, building. */
  | { type: 'label' }
  /** A word that makes a singular unit a duration: "within", "takes". */
  | { type: 'durationCue' }
  | { type: 'from' }
  | { type: 'to' }
  | { type: 'between' }
  | { type: 'or' }
  | { type: 'minus' }
  /** A noun that turns the fraction before it into a percentage: "half the price". */
  | { type: 'total' }
  /** Neither a number nor a counted noun. Idioms that contain a number word are listed under this type. */
  | { type: 'neutral' };

export type Vocabulary = [Lexeme, TermList][];
