import {
  addLocalDays,
  ARABIC_DAY_NAMES,
  formatArabicDate,
  formatArabicTime,
  getLocalDate,
  getLocalTime,
  getWeekday,
  mergeShifts,
  type HoursRange,
} from '@tafaddal/domain';

function formatRange({ open, close }: HoursRange): string {
  return open === '00:00' && close === open
    ? 'مفتوح 24 ساعة'
    : `من ${formatArabicTime(open)} إلى ${formatArabicTime(close)}`;
}

/** Writes the shifts of one day. */
export function formatShifts(shifts: HoursRange[]): string {
  return shifts.map(formatRange).join(' و') || 'مغلق';
}

/** Such as «غداً الخميس الساعة 9:00 صباحاً». The weekday keeps it true for a customer who reads it a day later. */
export function formatInstant(instant: Date, timezone: string, now: Date): string {
  const date = getLocalDate(instant, timezone);
  const today = getLocalDate(now, timezone);
  const relativeDay = { [today]: 'اليوم', [addLocalDays(today, 1)]: 'غداً' }[date];
  const day = relativeDay
    ? `${relativeDay} ${ARABIC_DAY_NAMES[getWeekday(date)]}`
    : `يوم ${formatArabicDate(date, today)}`;
  return `${day} الساعة ${formatArabicTime(getLocalTime(instant, timezone))}`;
}

/** Writes the week in Arabic, with one line for all the days that have the same hours. */
export function formatHours(hours: HoursRange[]): string {
  const dayNamesBySchedule = new Map<string, string[]>();
  ARABIC_DAY_NAMES.forEach((dayName, day) => {
    const schedule = formatShifts(mergeShifts(hours.filter((range) => range.day === day)));
    dayNamesBySchedule.set(schedule, [...(dayNamesBySchedule.get(schedule) ?? []), dayName]);
  });
  return [...dayNamesBySchedule].map(([schedule, dayNames]) => `${dayNames.join(' و')}: ${schedule}`).join('\n');
}
