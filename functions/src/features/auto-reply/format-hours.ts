import { parseTimeOfDay, type HoursRange } from '@tafaddal/domain';

const DAY_NAMES = ['الأحد', 'الاثنين', 'الثلاثاء', 'الأربعاء', 'الخميس', 'الجمعة', 'السبت'];

function formatTime(time: string): string {
  const hour = Math.floor(parseTimeOfDay(time) / 60);
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'صباحاً' : 'مساءً'}`;
}

function formatRange({ open, close }: HoursRange): string {
  return open === '00:00' && close === open ? 'مفتوح 24 ساعة' : `من ${formatTime(open)} إلى ${formatTime(close)}`;
}

/** Writes the week in Arabic, with one line for all the days that have the same hours. */
export function formatHours(hours: HoursRange[]): string {
  const dayNamesBySchedule = new Map<string, string[]>();
  DAY_NAMES.forEach((dayName, day) => {
    const ranges = hours
      .filter((range) => range.day === day)
      .sort((first, second) => first.open.localeCompare(second.open));
    const schedule = ranges.map(formatRange).join(' و') || 'مغلق';
    dayNamesBySchedule.set(schedule, [...(dayNamesBySchedule.get(schedule) ?? []), dayName]);
  });
  return [...dayNamesBySchedule].map(([schedule, dayNames]) => `${dayNames.join(' و')}: ${schedule}`).join('\n');
}
