import { TZDate, tzOffset } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';
import { DAY_MS, MINUTE_MS } from '../durations';

/** A calendar day as `yyyy-MM-dd`. */
export type LocalDate = string;

/** Morocco is on UTC from this instant (tz 2026c). Older zone data keeps it one hour ahead. */
const MOROCCO_UTC_START = new Date('2026-09-20T01:00:00Z');
const MOROCCO_TIMEZONES = ['Africa/Casablanca', 'Africa/El_Aaiun'];

/** The zone to give Intl for `timezone` at `instant`, so that runtimes with old and new zone data agree. */
export function resolveTimezone(timezone: string, instant: Date): string {
  return MOROCCO_TIMEZONES.includes(timezone) && instant >= MOROCCO_UTC_START ? 'UTC' : timezone;
}

export function getUtcOffsetMin(instant: Date, timezone: string): number {
  return tzOffset(resolveTimezone(timezone, instant), instant);
}

/** A date whose local fields are the wall clock in `timezone`, for formatting with date-fns. */
export function createZonedDate(instant: Date, timezone: string): Date {
  return new TZDate(instant, resolveTimezone(timezone, instant));
}

export function getLocalDate(instant: Date, timezone: string): LocalDate {
  return new Date(instant.getTime() + getUtcOffsetMin(instant, timezone) * MINUTE_MS).toISOString().slice(0, 10);
}

/** The wall clock time as `HH:mm`. */
export function getLocalTime(instant: Date, timezone: string): string {
  return lightFormat(createZonedDate(instant, timezone), 'HH:mm');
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
  const zone = resolveTimezone(timezone, new Date(+day + minuteOfDay * MINUTE_MS));
  return new Date(+new TZDate(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), 0, minuteOfDay, zone));
}
