import {
  addLocalDays,
  findHoursException,
  formatArabicDate,
  getHoursOnDate,
  getLocalDate,
  getOpeningStatus,
  hasHoursOnDate,
  normalizeText,
  type LocalDate,
  type Schedule,
} from '@tafaddal/domain';
import { formatHours, formatInstant, formatShifts } from './format-hours';

/** Matched against normalized text. A false match only adds a true notice, so the patterns are broad. */
const HOURS_PATTERNS = [
  /دوام|داوم|(?:اوقات|ساعات|مواعيد|ايام) (?:ال)?(?:عمل|عياد|محل)|اوقاتكم|مواعيدكم|نعمل|نشتغل|شغالين|نستقبل/,
  /[نتي]فتح|مفتوح|فاتح|[نتي](?:غلق|سكر|قفل|عطل)|مغلق|عطل[هت]|اجاز[هت]/,
  /السبت|الاحد|الاثنين|الثلاثاء|الاربعاء|الخميس|الجمعه|يوميا|ايام الاسبوع|(?:طوال|طول|مدار) (?:الاسبوع|اليوم)/,
  /صباحا|مساء|ظهرا|عصرا|ليلا|الساعه|(?:من|بعد|حتي|الي) (?:صلاه |منتصف )?ال(?:صبح|صباح|فجر|ظهر|عصر|مغرب|عشاء|ليل)/,
  /\d:\d\d|\d ?(?:الي|حتي|to) ?\d|\d ?[صم](?!\p{L})|\b24 ?\/ ?7\b/u,
  /\b(?:hours|open|opening|close|closed|closing|\d* ?[ap]m)\b/,
];

/** Applies even if the model does not report that a text states hours. */
export function mentionsHours(text: string): boolean {
  const normalizedText = normalizeText(text);
  return HOURS_PATTERNS.some((pattern) => pattern.test(normalizedText));
}

function listWeekDates(today: LocalDate): LocalDate[] {
  return Array.from({ length: 7 }, (_, dayOffset) => addLocalDays(today, dayOffset));
}

/** One line for each run of consecutive `dates` that have the same hours and exception. */
function describeDates(dates: LocalDate[], schedule: Schedule, today: LocalDate): string {
  const runs: { from: LocalDate; to: LocalDate; suffix: string }[] = [];
  for (const date of dates) {
    const exception = findHoursException(date, schedule);
    const suffix = `${exception ? ` (${exception.name})` : ''}: ${formatShifts(getHoursOnDate(date, schedule))}`;
    const lastRun = runs.at(-1);
    if (lastRun?.suffix === suffix && addLocalDays(lastRun.to, 1) === date) lastRun.to = date;
    else runs.push({ from: date, to: date, suffix });
  }
  return runs
    .map(
      ({ from, to, suffix }) =>
        `${formatArabicDate(from, today)}${from === to ? '' : ` إلى ${formatArabicDate(to, today)}`}${suffix}`,
    )
    .join('\n');
}

function describeOpeningStatus(schedule: Schedule, now: Date): string {
  const status = getOpeningStatus(now, schedule);
  const formatClause = (prefix: string, instant: Date | null): string =>
    instant ? `، ${prefix} ${formatInstant(instant, schedule.timezone, now)}` : '';
  return status.isOpen
    ? `نحن مفتوحون الآن${formatClause('ونغلق', status.closesAt)}.`
    : `نحن مغلقون الآن${formatClause('ونفتح', status.opensAt)}.`;
}

/** `period` is `now`, `week` or a date. Returns null if the business has entered no hours for it. */
export function describeHours(period: string, schedule: Schedule, now: Date): string | null {
  const today = getLocalDate(now, schedule.timezone);
  if (period === 'now') {
    if (!hasHoursOnDate(today, schedule)) return null;
    const status = describeOpeningStatus(schedule, now);
    return findHoursException(today, schedule) ? `${status}\n${describeDates([today], schedule, today)}` : status;
  }
  const dates = (period === 'week' ? listWeekDates(today) : [period]).filter((date) => hasHoursOnDate(date, schedule));
  if (dates.length === 0) return null;
  const isOrdinaryWeek = period === 'week' && !dates.some((date) => findHoursException(date, schedule));
  return `أوقات العمل:\n${isOrdinaryWeek ? formatHours(schedule.hours) : describeDates(dates, schedule, today)}`;
}

/** The dated hours of the next seven days, which correct a text that states the ordinary ones. Null if there are none. */
export function describeHoursExceptions(schedule: Schedule, now: Date): string | null {
  const today = getLocalDate(now, schedule.timezone);
  const dates = listWeekDates(today).filter((date) => findHoursException(date, schedule));
  return dates.length > 0 ? `تنبيه: لدينا أوقات عمل خاصة هذا الأسبوع:\n${describeDates(dates, schedule, today)}` : null;
}
