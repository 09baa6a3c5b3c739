import { parseTimeOfDay, type HoursRange } from '@tafaddal/domain';

export type Shift = Omit<HoursRange, 'day'>;

interface DayGroup {
  firstDay: number;
  lastDay: number;
  shifts: Shift[];
}

const FRIDAY = 5;
const DEFAULT_SHIFT: Shift = { open: '09:00', close: '17:00' };

/** Day numbers in display order, from Saturday. */
export const WEEK_DAYS = [6, 0, 1, 2, 3, 4, 5];
export const MAX_SHIFTS_PER_DAY = 4;
export const DEFAULT_HOURS: HoursRange[] = WEEK_DAYS.filter((day) => day !== FRIDAY).map((day) => ({
  day,
  ...DEFAULT_SHIFT,
}));

export function getShifts(hours: HoursRange[], day: number): Shift[] {
  return hours.filter((range) => range.day === day).map(({ open, close }) => ({ open, close }));
}

export function setShifts(hours: HoursRange[], days: number[], shifts: Shift[]): HoursRange[] {
  return WEEK_DAYS.flatMap((day) =>
    (days.includes(day) ? shifts : getShifts(hours, day)).map((shift) => ({ day, ...shift })),
  );
}

/** Gives `day` the shifts of the first open day. */
export function openDay(hours: HoursRange[], day: number): HoursRange[] {
  return setShifts(hours, [day], hours[0] ? getShifts(hours, hours[0].day) : [DEFAULT_SHIFT]);
}

export function copyToOpenDays(hours: HoursRange[], sourceDay: number): HoursRange[] {
  const openDays = hours.map(({ day }) => day);
  return setShifts(hours, openDays, getShifts(hours, sourceDay));
}

function addHours(time: string, hourCount: number): string {
  const hour = (Math.floor(parseTimeOfDay(time) / 60) + hourCount) % 24;
  return String(hour).padStart(2, '0') + time.slice(2);
}

/** Appends a three-hour shift that opens an hour after the last one closes. */
export function appendShift(shifts: Shift[]): Shift[] {
  const lastClose = shifts.at(-1)?.close;
  return [...shifts, lastClose ? { open: addHours(lastClose, 1), close: addHours(lastClose, 4) } : DEFAULT_SHIFT];
}

/** Merges consecutive days that have the same shifts. */
export function groupDays(hours: HoursRange[]): DayGroup[] {
  const groups: DayGroup[] = [];
  for (const day of WEEK_DAYS) {
    const shifts = getShifts(hours, day);
    const lastGroup = groups.at(-1);
    if (lastGroup && JSON.stringify(lastGroup.shifts) === JSON.stringify(shifts)) lastGroup.lastDay = day;
    else groups.push({ firstDay: day, lastDay: day, shifts });
  }
  return groups;
}
