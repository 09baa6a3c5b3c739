import { addMinutes } from 'date-fns/addMinutes';
import {
  getOpeningStatus,
  getWallClockMinute,
  listOpenRanges,
  MINUTES_PER_DAY,
  type MinuteRange,
  type Schedule,
} from '../projects/business-hours';
import { addLocalDays, getLocalDate, getLocalInstant, type LocalDate } from '../projects/local-date';

export const CELL_DURATION_MIN = 30;

/** `end` is exclusive. */
export interface CalendarPeriod {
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
  openPeriod: CalendarPeriod | null;
}

/** Consecutive days partition time. Business hours that pass midnight stay in the day on which they open. */
export interface CalendarDay extends CalendarPeriod {
  date: LocalDate;
  /** Equal steps of elapsed time, so a clock change adds or removes cells. */
  cells: CalendarCell[];
}

/** Midnight, or the first full hour after the previous day closes, unless `date` opens earlier. */
function getDayStart(date: LocalDate, schedule: Schedule): Date {
  const previousCloseMinute = Math.max(0, ...listOpenRanges(date, schedule, -1).map(({ close }) => close));
  const firstOpenMinute = Math.min(MINUTES_PER_DAY - 1, ...listOpenRanges(date, schedule, 0).map(({ open }) => open));
  const startHour = Math.min(Math.ceil(previousCloseMinute / 60), Math.floor(firstOpenMinute / 60));
  return getLocalInstant(date, schedule.timezone, startHour * 60);
}

/** The first of `ranges` that intersects the cell that starts at `minute`. */
export function findCellRange(minute: number, ranges: MinuteRange[]): MinuteRange | undefined {
  return ranges.find(({ open, close }) => open < minute + CELL_DURATION_MIN && close > minute);
}

function getOpenPeriod(cellStart: Date, minute: number, openRanges: MinuteRange[]): CalendarPeriod | null {
  const range = findCellRange(minute, openRanges);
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
    const minute = getWallClockMinute(cellStart, date, schedule.timezone);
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
  const { cells, end } = createCalendarDay(getCalendarDate(instant, schedule), schedule);
  const period = cells.find(({ openPeriod }) => openPeriod && openPeriod.start >= instant)?.openPeriod;
  if (period) return period.start;
  const status = getOpeningStatus(end, schedule);
  return status.isOpen ? end : status.opensAt;
}

/** The start proposed for a new appointment in `period`. */
export function findDefaultStart({ start, end }: CalendarPeriod, now: Date, schedule: Schedule): Date | undefined {
  return findNextOpenStart(now >= start && now < end ? now : start, schedule) ?? undefined;
}

export function isClosedDay({ cells }: CalendarDay): boolean {
  return cells.every(({ openPeriod }) => openPeriod === null);
}
