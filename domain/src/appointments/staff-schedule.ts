import { listOpenRanges, type HoursRange, type MinuteRange, type Schedule } from '../projects/business-hours';
import { addLocalDays, type LocalDate } from '../projects/local-date';

const ADJACENT_DAY_OFFSETS = [-1, 0, 1];

/** Both dates are inclusive. */
export interface TimeOff {
  from: LocalDate;
  to: LocalDate;
}

export interface StaffSchedule {
  /** Weekly hours, which apply within the project's. Null or absent means the project's. */
  hours?: HoursRange[] | null;
  timeOff?: TimeOff[];
}

function hasTimeOff(date: LocalDate, { timeOff = [] }: StaffSchedule): boolean {
  return timeOff.some(({ from, to }) => from <= date && date <= to);
}

/** `ranges` is ordered by `open`. */
function mergeRanges(ranges: MinuteRange[]): MinuteRange[] {
  const merged: MinuteRange[] = [];
  for (const range of ranges) {
    const previous = merged.at(-1);
    if (previous && range.open <= previous.close) previous.close = Math.max(previous.close, range.close);
    else merged.push({ ...range });
  }
  return merged;
}

/**
 * The ordered ranges in which both the project and `staff` work, from the day before `date` to the day after, in minutes
 * since 00:00 on `date`. Time off removes the shifts that open on its dates.
 */
export function listWorkingRanges(date: LocalDate, staff: StaffSchedule, schedule: Schedule): MinuteRange[] {
  const dayOffsets = ADJACENT_DAY_OFFSETS.filter((dayOffset) => !hasTimeOff(addLocalDays(date, dayOffset), staff));
  const listRanges = (source: Schedule): MinuteRange[] =>
    mergeRanges(dayOffsets.flatMap((dayOffset) => listOpenRanges(date, source, dayOffset)));
  const projectRanges = listRanges(schedule);
  if (!staff.hours) return projectRanges;
  return listRanges({ timezone: schedule.timezone, hours: staff.hours })
    .flatMap(({ open, close }) =>
      projectRanges.map((range) => ({ open: Math.max(open, range.open), close: Math.min(close, range.close) })),
    )
    .filter(({ open, close }) => open < close);
}
