import { addLocalDays, getLocalDate, getLocalInstant, getLocalTime, MINUTE_MS, parseTimeOfDay } from '@tafaddal/domain';
import type { DocumentData, Query } from 'firebase-admin/firestore';

/** Includes both ends. */
export interface Period {
  start: Date;
  end: Date;
}

/** The `periodDays` local days up to `now`, and those before them up to the same time of day. */
export function getPeriods(periodDays: number, timezone: string, now: Date): { current: Period; previous: Period } {
  const today = getLocalDate(now, timezone);
  const getStart = (dayCount: number): Date => getLocalInstant(addLocalDays(today, 1 - dayCount), timezone);
  const sameMinute = getLocalInstant(
    addLocalDays(today, -periodDays),
    timezone,
    parseTimeOfDay(getLocalTime(now, timezone)),
  );
  return {
    current: { start: getStart(periodDays), end: now },
    previous: { start: getStart(2 * periodDays), end: new Date(+sameMinute + (+now % MINUTE_MS)) },
  };
}

export function filterByPeriod<Data extends DocumentData>(
  query: Query<Data, Data>,
  field: keyof Data & string,
  { start, end }: Period,
): Query<Data, Data> {
  return query.where(field, '>=', start).where(field, '<=', end);
}
