import { TZDate, tzOffset } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';
import { DAY_MS, MINUTE_MS } from '../durations';

/** A calendar day as `yyyy-MM-dd`. */
export type LocalDate = string;

export function getLocalDate(instant: Date, timezone: string): LocalDate {
  return new Date(instant.getTime() + tzOffset(timezone, instant) * MINUTE_MS).toISOString().slice(0, 10);
}

/** The wall clock time as `HH:mm`. */
export function getLocalTime(instant: Date, timezone: string): string {
  return lightFormat(new TZDate(instant, timezone), 'HH:mm');
}

/** Day 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The instant at which the wall clock in `timezone` shows `minuteOfDay` on `date`. A skipped time moves forward. */
export function getLocalInstant(date: LocalDate, timezone: string, minuteOfDay = 0): Date {
  const day = new Date(date);
  return new Date(+new TZDate(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), 0, minuteOfDay, timezone));
}
