import { tzOffset } from '@date-fns/tz';
import {
  addLocalDays,
  DAY_MS,
  getLocalDate,
  getLocalInstant,
  getRangeDurationMin,
  MINUTE_MS,
  parseTimeOfDay,
  type LocalDate,
  type Project,
} from '@tafaddal/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { WEEK_DAYS } from '@/features/projects/services/weekly-hours';

export const CELL_DURATION_MIN = 30;
const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;

type Schedule = Pick<Project, 'hours' | 'timezone'>;

/** `end` is exclusive. */
export interface Period {
  start: Date;
  end: Date;
}

export interface CalendarCell {
  start: Date;
  /** Wall-clock minutes since 00:00 on the day's `date`; 1440 or more after midnight. */
  minute: number;
  /** True for the second occurrence of a wall-clock time, after the clock is set back. */
  isRepeated: boolean;
  /** The part of the cell that is within business hours. */
  openPeriod: Period | null;
}

/** Consecutive days partition time. Business hours that pass midnight stay in the day on which they open. */
export interface CalendarDay extends Period {
  date: LocalDate;
  /** Equal steps of elapsed time, so a clock change adds or removes cells. */
  cells: CalendarCell[];
}

interface MinuteRange {
  open: number;
  close: number;
}

/** Day 0 is Sunday. */
function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function listWeekDates(date: LocalDate): LocalDate[] {
  return WEEK_DAYS.map((_, index) => addLocalDays(date, index - WEEK_DAYS.indexOf(getWeekday(date))));
}

/** The hours that open `dayOffset` days after `date`, in wall-clock minutes since 00:00 on `date`. */
function listOpenRanges(date: LocalDate, { hours }: Schedule, dayOffset: number): MinuteRange[] {
  const weekday = getWeekday(addLocalDays(date, dayOffset));
  return hours
    .filter(({ day }) => day === weekday)
    .map((range) => {
      const open = dayOffset * MINUTES_PER_DAY + parseTimeOfDay(range.open);
      return { open, close: open + getRangeDurationMin(range) };
    });
}

/** Midnight, or the first full hour after the previous day closes, unless `date` opens earlier. */
function getDayStart(date: LocalDate, schedule: Schedule): Date {
  const previousCloseMinute = Math.max(0, ...listOpenRanges(date, schedule, -1).map(({ close }) => close));
  const firstOpenMinute = Math.min(MINUTES_PER_DAY - 1, ...listOpenRanges(date, schedule, 0).map(({ open }) => open));
  const startHour = Math.min(Math.ceil(previousCloseMinute / 60), Math.floor(firstOpenMinute / 60));
  return getLocalInstant(date, schedule.timezone, startHour * 60);
}

function getOpenPeriod(cellStart: Date, minute: number, openRanges: MinuteRange[]): Period | null {
  const range = openRanges.find(({ open, close }) => open < minute + CELL_DURATION_MIN && close > minute);
  if (!range) return null;
  return {
    start: addMinutes(cellStart, Math.max(0, range.open - minute)),
    end: addMinutes(cellStart, Math.min(CELL_DURATION_MIN, range.close - minute)),
  };
}

export function createCalendarDay(date: LocalDate, schedule: Schedule): CalendarDay {
  const start = getDayStart(date, schedule);
  const end = getDayStart(addLocalDays(date, 1), schedule);
  const openRanges = [-1, 0]
    .flatMap((dayOffset) => listOpenRanges(date, schedule, dayOffset))
    .sort((first, second) => first.open - second.open);
  const cells: CalendarCell[] = [];
  for (let cellStart = start; cellStart < end; cellStart = addMinutes(cellStart, CELL_DURATION_MIN)) {
    const minute = (+cellStart - Date.parse(date)) / MINUTE_MS + tzOffset(schedule.timezone, cellStart);
    const isRepeated = cells.some((cell) => cell.minute === minute);
    cells.push({ start: cellStart, minute, isRepeated, openPeriod: getOpenPeriod(cellStart, minute, openRanges) });
  }
  return { date, start, end, cells };
}

/** The `date` of the calendar day that contains `instant`. */
export function getCalendarDate(instant: Date, schedule: Schedule): LocalDate {
  const date = getLocalDate(instant, schedule.timezone);
  return instant < getDayStart(date, schedule) ? addLocalDays(date, -1) : date;
}

/** The start of the first open cell at or after `instant`; null if there are no business hours. */
export function findNextOpenStart(instant: Date, schedule: Schedule): Date | null {
  const firstDate = getCalendarDate(instant, schedule);
  for (let dayOffset = 0; dayOffset <= WEEK_DAYS.length; dayOffset++) {
    for (const { openPeriod } of createCalendarDay(addLocalDays(firstDate, dayOffset), schedule).cells) {
      if (openPeriod && openPeriod.start >= instant) return openPeriod.start;
    }
  }
  return null;
}

/** The start proposed for a new appointment in `period`. */
export function findDefaultStart({ start, end }: Period, now: Date, schedule: Schedule): Date | undefined {
  return findNextOpenStart(now >= start && now < end ? now : start, schedule) ?? undefined;
}

export function isClosedDay({ cells }: CalendarDay): boolean {
  return cells.every(({ openPeriod }) => openPeriod === null);
}
