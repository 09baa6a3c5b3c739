import {
  addLocalDays,
  getLocalDate,
  getLocalTime,
  getWeekday,
  mergeShifts,
  parseTimeOfDay,
  type HoursRange,
  type LocalDate,
} from '@tafaddal/domain';

const DAY_NAMES = ['الأحد', 'الاثنين', 'الثلاثاء', 'الأربعاء', 'الخميس', 'الجمعة', 'السبت'];
const MONTH_NAMES = 'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر'.split(' ');

function formatTime(time: string): string {
  const hour = Math.floor(parseTimeOfDay(time) / 60);
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'صباحاً' : 'مساءً'}`;
}

function formatRange({ open, close }: HoursRange): string {
  return open === '00:00' && close === open ? 'مفتوح 24 ساعة' : `من ${formatTime(open)} إلى ${formatTime(close)}`;
}

/** Writes the shifts of one day. */
export function formatShifts(shifts: HoursRange[]): string {
  return shifts.map(formatRange).join(' و') || 'مغلق';
}

/** The year is written only if it is not that of `today`. */
export function formatDate(date: LocalDate, today: LocalDate): string {
  const day = new Date(date);
  const year = date.slice(0, 4);
  const text = `${DAY_NAMES[getWeekday(date)]} ${day.getUTCDate()} ${MONTH_NAMES[day.getUTCMonth()]}`;
  return today.startsWith(year) ? text : `${text} ${year}`;
}

/** Such as «غداً الخميس الساعة 9:00 صباحاً». The weekday keeps it true for a customer who reads it a day later. */
export function formatInstant(instant: Date, timezone: string, now: Date): string {
  const date = getLocalDate(instant, timezone);
  const today = getLocalDate(now, timezone);
  const relativeDay = { [today]: 'اليوم', [addLocalDays(today, 1)]: 'غداً' }[date];
  const day = relativeDay ? `${relativeDay} ${DAY_NAMES[getWeekday(date)]}` : `يوم ${formatDate(date, today)}`;
  return `${day} الساعة ${formatTime(getLocalTime(instant, timezone))}`;
}

/** Writes the week in Arabic, with one line for all the days that have the same hours. */
export function formatHours(hours: HoursRange[]): string {
  const dayNamesBySchedule = new Map<string, string[]>();
  DAY_NAMES.forEach((dayName, day) => {
    const schedule = formatShifts(mergeShifts(hours.filter((range) => range.day === day)));
    dayNamesBySchedule.set(schedule, [...(dayNamesBySchedule.get(schedule) ?? []), dayName]);
  });
  return [...dayNamesBySchedule].map(([schedule, dayNames]) => `${dayNames.join(' و')}: ${schedule}`).join('\n');
}
