import { TZDate } from '@date-fns/tz';
import { addLocalDays, getLocalDate, getLocalInstant } from '@tafaddal/domain';
import { subDays } from 'date-fns/subDays';
import type { DocumentData, Query } from 'firebase-admin/firestore';

/** Includes both ends. */
export interface Period {
  start: Date;
  end: Date;
}

/** The `periodDays` local days up to `now`, and those before them up to the same time of day. */
export function getPeriods(periodDays: number, timezone: string, now: Date): { current: Period; previous: Period } {
  const getPeriod = (offsetDays: number): Period => ({
    start: getLocalInstant(addLocalDays(getLocalDate(now, timezone), 1 - periodDays - offsetDays), timezone),
    end: new Date(+subDays(new TZDate(now, timezone), offsetDays)),
  });
  return { current: getPeriod(0), previous: getPeriod(periodDays) };
}

export function filterByPeriod<Data extends DocumentData>(
  query: Query<Data, Data>,
  field: keyof Data & string,
  { start, end }: Period,
): Query<Data, Data> {
  return query.where(field, '>=', start).where(field, '<=', end);
}
