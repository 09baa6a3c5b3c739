import { createExactFact, type Fact } from './fact';
import { getLexeme, isRange, type Token } from './tokenize';

const DAYS_PER_WEEK = 7;
const FULL_DAY_KEY = 'minute:1440';

function listDayKeys(firstDay: number, lastDay: number): string[] {
  const dayCount = ((lastDay - firstDay + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1;
  return Array.from({ length: dayCount }, (_, offset) => `weekday:${(firstDay + offset) % DAYS_PER_WEEK}`);
}

/** Returns the last day of the range that starts at `index`, if there is one. */
function findRangeEnd(tokens: Token[], index: number): number | undefined {
  const endIndex = [index + 1, index + 2].find(
    (start) =>
      getLexeme(tokens[start], 'weekday') &&
      isRange(tokens, { start: index, end: index + 1 }, { start, end: start + 1 }),
  );
  return endIndex === undefined ? undefined : getLexeme(tokens[endIndex], 'weekday')?.day;
}

/** Extracts each weekday that is named or lies inside a named range. */
export function extractWeekdayFacts(tokens: Token[]): Fact[] {
  const allDayKeys = listDayKeys(0, DAYS_PER_WEEK - 1);
  return tokens.flatMap(({ entry }, index): Fact[] => {
    if (entry?.type === 'everyDay') return [{ providedKeys: allDayKeys, acceptedKeys: null }];
    if (entry?.type === 'alwaysOpen') {
      return [{ providedKeys: [...allDayKeys, FULL_DAY_KEY], acceptedKeys: [FULL_DAY_KEY] }];
    }
    if (entry?.type !== 'weekday') return [];
    const isNearWeekday = [-2, -1, 1, 2].some((offset) => getLexeme(tokens[index + offset], 'weekday'));
    if (entry.isAmbiguous && !isNearWeekday) return [];
    return listDayKeys(entry.day, findRangeEnd(tokens, index) ?? entry.day).map(createExactFact);
  });
}
