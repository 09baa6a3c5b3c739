import type { DayPeriod } from './lexeme';
import { getAddedFraction, parseNumber, type ParsedNumber } from './parse-number';
import { getLexeme, type Span, type Token } from './tokenize';

const MAX_OPENING_DURATION_HOURS = 18;
const EARLIEST_USUAL_OPENING_HOUR = 6;

export interface TimeMention extends Span {
  type: 'time';
  /** The hours as written, with minutes as a fraction. */
  value: number;
  /** The possible hours since midnight: two when the text does not say which half of the day it means. */
  readings: number[];
}

export function listReadings(hours: number, period?: DayPeriod): number[] {
  if (hours >= 13 || hours < 1) return [hours === 24 ? 0 : hours];
  const beforeNoon = hours % 12;
  const afterNoon = beforeNoon + 12;
  switch (period) {
    case undefined:
      return [beforeNoon, afterNoon];
    case 'morning':
      return [beforeNoon];
    case 'noon':
      return [beforeNoon >= 10 ? beforeNoon : afterNoon];
    case 'evening':
      // People write 12 مساءً for both noon and midnight.
      return beforeNoon < 1 ? [beforeNoon, afterNoon] : [afterNoon];
    case 'night':
    case 'midnight':
      return [beforeNoon < 6 ? beforeNoon : afterNoon];
  }
}

/** Narrows the readings of both ends of a range to plausible opening hours: "9 to 5" is 9:00 to 17:00. */
export function narrowRange(open: TimeMention, close: TimeMention): [number[], number[]] {
  if (close.value >= 13) return [open.readings.length > 1 ? [open.value] : open.readings, close.readings];
  const pairs = open.readings
    .flatMap((from) => close.readings.map((to) => ({ from, to, duration: (to - from + 24) % 24 })))
    .filter(({ duration }) => duration > 0 && duration <= MAX_OPENING_DURATION_HOURS);
  const daytimePairs = pairs.filter(
    ({ from, duration }) => from >= EARLIEST_USUAL_OPENING_HOUR && from + duration <= 24,
  );
  const plausiblePairs = daytimePairs.length > 0 ? daytimePairs : pairs;
  if (plausiblePairs.length === 0) return [open.readings, close.readings];
  return [plausiblePairs.map(({ from }) => from), plausiblePairs.map(({ to }) => to)];
}

function parseHour(tokens: Token[], index: number): ParsedNumber | undefined {
  const token = tokens[index];
  // Without the article an ordinal is not an hour: "أول المساء".
  const ordinal = token?.hasArticle || token?.stem.startsWith('ال') ? getLexeme(token, 'ordinal') : undefined;
  const value = getLexeme(token, 'clock')?.hours ?? getLexeme(token, 'numeral')?.hours ?? ordinal?.value;
  if (value !== undefined) return { value, end: index + 1 };
  return getLexeme(token, 'fraction') ? undefined : parseNumber(tokens, index);
}

/** Parses the signed hours of "والنصف", "إلا ربع" or "وعشر دقائق". */
function parseMinuteOffset(tokens: Token[], index: number): ParsedNumber {
  const fraction = getAddedFraction(tokens, index);
  if (fraction !== undefined) return { value: fraction, end: index + 1 };
  const isSubtracted = getLexeme(tokens[index], 'minus') !== undefined;
  const number =
    isSubtracted || tokens[index]?.hasConjunction ? parseNumber(tokens, index + Number(isSubtracted)) : undefined;
  const unit = number && getLexeme(tokens[number.end], 'unit')?.unit;
  const hasMinuteUnit = unit?.baseUnit === 'minute' && unit.factor === 1;
  if (!number || !(isSubtracted || hasMinuteUnit)) return { value: 0, end: index };
  const hours = number.value < 1 ? number.value : number.value / 60;
  return { value: isSubtracted ? -hours : hours, end: number.end + Number(hasMinuteUnit) };
}

/** Parses a number that is marked as a time by a colon, by الساعة before it, or by a period of the day after it. */
export function parseTime(tokens: Token[], start: number): TimeMention | undefined {
  const token = tokens[start];
  if (getLexeme(token, 'period')?.period === 'midnight') {
    return { type: 'time', start, end: start + 1, value: 12, readings: [0] };
  }
  if (token?.stem === 'noon') return { type: 'time', start, end: start + 1, value: 12, readings: [12] };

  const hasLabel = getLexeme(token, 'hourLabel') !== undefined;
  const hourIndex = start + Number(hasLabel);
  const hour = parseHour(tokens, hourIndex);
  if (!hour) return undefined;
  const offset = parseMinuteOffset(tokens, hour.end);
  const nextToken = tokens[offset.end];
  const period = nextToken?.hasConjunction ? undefined : getLexeme(nextToken, 'period')?.period;
  const clock = getLexeme(tokens[hourIndex], 'clock');
  const isMarked = period !== undefined || (hasLabel && !getLexeme(nextToken, 'unit'));
  if (!clock && !(isMarked && hour.value <= 24)) return undefined;

  const hourReadings = clock?.isZeroPadded && !period ? [hour.value] : listReadings(hour.value, period);
  return {
    type: 'time',
    start,
    end: offset.end + Number(period !== undefined),
    value: hour.value + offset.value,
    readings: hourReadings.map((hours) => (hours + offset.value < 0 ? 24 : 0) + hours + offset.value),
  };
}
