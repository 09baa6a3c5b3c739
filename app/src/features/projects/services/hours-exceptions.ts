import { addLocalDays, getWeekday, LIMITS, type HoursException } from '@tafaddal/domain';
import { WEEK_DAYS } from './weekly-hours';

type DateRange = Pick<HoursException, 'from' | 'to'>;

export function hasSameDates(first: DateRange, second: DateRange): boolean {
  return first.from === second.from && first.to === second.to;
}

export function hasSharedDates(first: DateRange, second: DateRange): boolean {
  return first.from <= second.to && second.from <= first.to;
}

/** The weekdays that occur in the range: in date order if it is shorter than a week, and in display order otherwise. */
export function listWeekdays({ from, to }: DateRange): number[] {
  const dates = WEEK_DAYS.map((_, index) => addLocalDays(from, index)).filter((date) => date <= to);
  return dates.length < WEEK_DAYS.length ? dates.map(getWeekday) : WEEK_DAYS;
}

/** The current version of `original`. An exception has no id, and a colleague may have changed its name or its dates. */
export function findCurrentVersion(exceptions: HoursException[], original: HoursException): HoursException | undefined {
  return (
    exceptions.find((exception) => hasSameDates(exception, original)) ??
    exceptions.find((exception) => exception.name === original.name && hasSharedDates(exception, original))
  );
}

export function omitException(exceptions: HoursException[], original: HoursException | undefined): HoursException[] {
  const current = original && findCurrentVersion(exceptions, original);
  return exceptions.filter((exception) => exception !== current);
}

/** Beyond the limit, drops the one of `exceptions` that ended first. */
export function addException(exceptions: HoursException[], exception: HoursException): HoursException[] {
  const weekdays = listWeekdays(exception);
  return [...exceptions]
    .sort((first, second) => Date.parse(second.to) - Date.parse(first.to))
    .slice(0, LIMITS.hoursExceptionCount - 1)
    .concat({ ...exception, hours: exception.hours.filter(({ day }) => weekdays.includes(day)) })
    .sort((first, second) => Date.parse(first.from) - Date.parse(second.from));
}
