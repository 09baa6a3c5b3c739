import { MINUTE_MS } from '../durations';
import { addLocalDays, getLocalDate, getLocalInstant, getUtcOffsetMin, getWeekday, type LocalDate } from './local-date';

export const MINUTES_PER_DAY = 24 * 60;
/** How far ahead `getOpeningStatus` searches for a change. */
const LOOKAHEAD_DAY_COUNT = 400;

/** Day 0 is Sunday. A `close` that is not later than `open` falls on the next day. */
export interface HoursRange {
  day: number;
  open: string;
  close: string;
}

/** Replaces the weekly hours from `from` to `to`, both inclusive. Empty `hours` means closed. */
export interface HoursException {
  name: string;
  from: LocalDate;
  to: LocalDate;
  hours: HoursRange[];
}

export interface Schedule {
  timezone: string;
  hours: HoursRange[];
  hoursExceptions?: HoursException[];
}

/** Wall-clock minutes since 00:00 on a reference date. `close` is exclusive. */
export interface MinuteRange {
  open: number;
  close: number;
}

/** `closesAt` and `opensAt` are null if the status does not change within `LOOKAHEAD_DAY_COUNT` days. */
export type OpeningStatus = { isOpen: true; closesAt: Date | null } | { isOpen: false; opensAt: Date | null };

/** Converts `HH:mm` to minutes since midnight. */
export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function getRangeDurationMin({ open, close }: HoursRange): number {
  return (parseTimeOfDay(close) - parseTimeOfDay(open) + MINUTES_PER_DAY) % MINUTES_PER_DAY || MINUTES_PER_DAY;
}

function getCloseMinute(range: HoursRange): number {
  return parseTimeOfDay(range.open) + getRangeDurationMin(range);
}

/** Sorts each day's shifts and joins those that overlap or touch. A union longer than 24 hours stays two shifts. */
export function mergeShifts(hours: HoursRange[]): HoursRange[] {
  const days = hours.map(({ day }) => day);
  const sortedRanges = [...hours].sort(
    (first, second) =>
      days.indexOf(first.day) - days.indexOf(second.day) || parseTimeOfDay(first.open) - parseTimeOfDay(second.open),
  );
  const merged: HoursRange[] = [];
  for (const range of sortedRanges) {
    const previous = merged.at(-1);
    if (previous?.day !== range.day || parseTimeOfDay(range.open) > getCloseMinute(previous)) {
      merged.push({ ...range });
    } else if (getCloseMinute(range) - parseTimeOfDay(previous.open) > MINUTES_PER_DAY) {
      previous.close = range.open;
      merged.push({ ...range });
    } else if (getCloseMinute(range) > getCloseMinute(previous)) {
      previous.close = range.close;
    }
  }
  return merged;
}

/**
 * The exception that applies on `date`. Of overlapping ones the shortest applies, such as a day's closure within
 * Ramadan, and of equally long ones the later.
 */
export function findHoursException(
  date: LocalDate,
  { hoursExceptions = [] }: Pick<Schedule, 'hoursExceptions'>,
): HoursException | undefined {
  const getLengthMs = ({ from, to }: HoursException): number => Date.parse(to) - Date.parse(from);
  return hoursExceptions
    .filter(({ from, to }) => from <= date && date <= to)
    .sort((first, second) => getLengthMs(first) - getLengthMs(second) || (first.from < second.from ? 1 : -1))[0];
}

/** The shifts that open on `date`, in order. A shift that passes midnight belongs to the date on which it opens. */
export function getHoursOnDate(date: LocalDate, schedule: Omit<Schedule, 'timezone'>): HoursRange[] {
  const weekday = getWeekday(date);
  return mergeShifts((findHoursException(date, schedule) ?? schedule).hours.filter(({ day }) => day === weekday));
}

/** The shifts that open `dayOffset` days after `date`, in minutes since 00:00 on `date`. */
export function listOpenRanges(date: LocalDate, schedule: Schedule, dayOffset: number): MinuteRange[] {
  const offsetMin = dayOffset * MINUTES_PER_DAY;
  return getHoursOnDate(addLocalDays(date, dayOffset), schedule).map((range) => ({
    open: offsetMin + parseTimeOfDay(range.open),
    close: offsetMin + getCloseMinute(range),
  }));
}

/** Wall-clock minutes from 00:00 on `date` to `instant`. */
export function getWallClockMinute(instant: Date, date: LocalDate, timezone: string): number {
  return (instant.getTime() - Date.parse(date)) / MINUTE_MS + getUtcOffsetMin(instant, timezone);
}

export function isWithinBusinessHours(instant: Date, schedule: Schedule): boolean {
  const date = getLocalDate(instant, schedule.timezone);
  const minute = getWallClockMinute(instant, date, schedule.timezone);
  return [-1, 0].some((dayOffset) =>
    listOpenRanges(date, schedule, dayOffset).some(({ open, close }) => open <= minute && minute < close),
  );
}

/** False if the business has entered neither weekly hours nor an exception for `date`. */
export function hasHoursOnDate(date: LocalDate, schedule: Schedule): boolean {
  return schedule.hours.length > 0 || findHoursException(date, schedule) !== undefined;
}

/** A business that has entered no hours never counts as closed. */
export function isBusinessClosed(instant: Date, schedule: Schedule): boolean {
  return (
    hasHoursOnDate(getLocalDate(instant, schedule.timezone), schedule) && !isWithinBusinessHours(instant, schedule)
  );
}

/** Whether the business is open at `instant`, and until when. Shifts that join across midnight count as one. */
export function getOpeningStatus(instant: Date, schedule: Schedule): OpeningStatus {
  const { timezone } = schedule;
  const date = getLocalDate(instant, timezone);
  const minute = getWallClockMinute(instant, date, timezone);
  let closeMinute = minute;
  for (let dayOffset = -1; dayOffset <= LOOKAHEAD_DAY_COUNT; dayOffset++) {
    for (const { open, close } of listOpenRanges(date, schedule, dayOffset)) {
      if (open <= closeMinute) closeMinute = Math.max(closeMinute, close);
      else if (closeMinute === minute) return { isOpen: false, opensAt: getLocalInstant(date, timezone, open) };
    }
    if (closeMinute > minute && closeMinute < (dayOffset + 1) * MINUTES_PER_DAY) {
      return { isOpen: true, closesAt: getLocalInstant(date, timezone, closeMinute) };
    }
  }
  return closeMinute > minute ? { isOpen: true, closesAt: null } : { isOpen: false, opensAt: null };
}
