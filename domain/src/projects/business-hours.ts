import { TZDate } from '@date-fns/tz';
import type { HoursRange } from './hours-schema';

const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** Converts `HH:mm` to minutes since midnight. */
export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function getRangeDurationMin({ open, close }: HoursRange): number {
  return (parseTimeOfDay(close) - parseTimeOfDay(open) + MINUTES_PER_DAY) % MINUTES_PER_DAY || MINUTES_PER_DAY;
}

export function isWithinBusinessHours(instant: Date, schedule: { hours: HoursRange[]; timezone: string }): boolean {
  const localTime = new TZDate(instant, schedule.timezone);
  const minuteOfWeek = localTime.getDay() * MINUTES_PER_DAY + localTime.getHours() * 60 + localTime.getMinutes();
  return schedule.hours.some((range) => {
    const openMinute = range.day * MINUTES_PER_DAY + parseTimeOfDay(range.open);
    return (minuteOfWeek - openMinute + MINUTES_PER_WEEK) % MINUTES_PER_WEEK < getRangeDurationMin(range);
  });
}
