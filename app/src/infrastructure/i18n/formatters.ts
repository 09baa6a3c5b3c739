import {
  addLocalDays,
  DAY_MS,
  getCurrencyDecimals,
  getLocalDate,
  HOUR_MS,
  MINUTE_MS,
  normalizeDigits,
  resolveTimezone,
  type Locale,
  type LocalDate,
} from '@tafaddal/domain';
import { i18n } from './i18n';

const DATE_STYLES = {
  hour: { hour: 'numeric', hour12: true },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  weekdayDayMonthShort: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const TIME_STYLE: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit', hour12: true };
const REFERENCE_SUNDAY: LocalDate = '2023-01-01';

type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  formatTime(instant: Date, timezone: string): string;
  /** Formats a wall-clock `HH:mm`. */
  formatTimeOfDay(time: string): string;
  formatDate(instant: Date, timezone: string, style?: DateStyle): string;
  formatLocalDate(date: LocalDate, style?: DateStyle): string;
  /** Day 0 is Sunday. */
  formatWeekday(day: number): string;
  /** Today, Yesterday, Tomorrow, the weekday within the past week, and the date otherwise. */
  formatRelativeDay(instant: Date, timezone: string, now?: Date): string;
  /** For list rows: the time if `instant` is today, and the relative day otherwise. */
  formatTimestamp(instant: Date, timezone: string, now?: Date): string;
  /** The relative day followed by the time. */
  formatDateTime(instant: Date, timezone: string, now?: Date): string;
  /** At most the two largest units, rounded down. */
  formatDuration(durationMs: number): string;
  formatNumber(value: number, options?: Intl.NumberFormatOptions): string;
  formatMoney(amount: number, currency: string): string;
  formatList(items: string[]): string;
}

/** Constructing an Intl formatter costs far more than formatting with it. */
function cacheByOptions<Options, Value>(create: (options: Options) => Value): (options: Options) => Value {
  const cache: Record<string, Value> = {};
  return (options) => (cache[JSON.stringify(options)] ??= create(options));
}

/** Hermes on iOS ignores `nu-latn`, and uses the digits and signs that the system prefers for Arabic. */
function normalizeNumerals(text: string): string {
  return normalizeDigits(text).replaceAll('٫', '.').replaceAll('٬', ',').replaceAll('٪', '%');
}

function getLanguageTag(language: string): string {
  return `${language}-u-ca-gregory-nu-latn`;
}

/** Accepts any language, since a message template's need not be one of the app's. */
export const getInstantFormatter = cacheByOptions((language: string) => {
  const getDateFormat = cacheByOptions(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(getLanguageTag(language), options),
  );
  return (instant: Date, timezone: string, options: Intl.DateTimeFormatOptions): string =>
    normalizeNumerals(getDateFormat({ ...options, timeZone: resolveTimezone(timezone, instant) }).format(instant));
});

function createFormatters(locale: Locale): Formatters {
  const t = i18n.getFixedT(locale);
  const formatInstant = getInstantFormatter(locale);
  const getNumberFormat = cacheByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(getLanguageTag(locale), options),
  );

  const formatNumber: Formatters['formatNumber'] = (value, options = {}) =>
    normalizeNumerals(getNumberFormat(options).format(value));
  const formatTime: Formatters['formatTime'] = (instant, timezone) => formatInstant(instant, timezone, TIME_STYLE);
  const formatDate: Formatters['formatDate'] = (instant, timezone, style = 'dayMonthYear') =>
    formatInstant(instant, timezone, DATE_STYLES[style]);
  const formatLocalDate: Formatters['formatLocalDate'] = (date, style) => formatDate(new Date(date), 'UTC', style);
  const formatList: Formatters['formatList'] = (items) => items.join(t('listSeparator'));

  const formatRelativeDay: Formatters['formatRelativeDay'] = (instant, timezone, now = new Date()) => {
    const date = getLocalDate(instant, timezone);
    const today = getLocalDate(now, timezone);
    if (date === today) return t('days.today');
    if (date === addLocalDays(today, -1)) return t('days.yesterday');
    if (date === addLocalDays(today, 1)) return t('days.tomorrow');
    if (date < today && date > addLocalDays(today, -7)) return formatLocalDate(date, 'weekday');
    return formatLocalDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear');
  };

  const formatDuration: Formatters['formatDuration'] = (durationMs) => {
    if (durationMs < MINUTE_MS) return t('duration.seconds', { count: Math.max(0, Math.floor(durationMs / 1000)) });
    const days = { key: 'duration.days', count: Math.floor(durationMs / DAY_MS) } as const;
    const hours = { key: 'duration.hours', count: Math.floor((durationMs % DAY_MS) / HOUR_MS) } as const;
    const minutes = { key: 'duration.minutes', count: Math.floor((durationMs % HOUR_MS) / MINUTE_MS) } as const;
    return (days.count > 0 ? [days, hours] : [hours, minutes])
      .filter(({ count }) => count > 0)
      .map(({ key, count }) => t(key, { count }))
      .join(t('duration.separator'));
  };

  return {
    formatTime,
    formatDate,
    formatLocalDate,
    formatRelativeDay,
    formatDuration,
    formatList,
    formatTimeOfDay: (time) => formatTime(new Date(`${REFERENCE_SUNDAY}T${time}:00Z`), 'UTC'),
    formatWeekday: (day) => formatLocalDate(addLocalDays(REFERENCE_SUNDAY, day), 'weekday'),
    formatTimestamp: (instant, timezone, now = new Date()) =>
      getLocalDate(instant, timezone) === getLocalDate(now, timezone)
        ? formatTime(instant, timezone)
        : formatRelativeDay(instant, timezone, now),
    formatDateTime: (instant, timezone, now) =>
      formatList([formatRelativeDay(instant, timezone, now), formatTime(instant, timezone)]),
    formatNumber,
    formatMoney: (amount, currency) =>
      formatNumber(amount, {
        style: 'currency',
        currency,
        minimumFractionDigits: getCurrencyDecimals(currency),
        // A unit price, such as 0.125 SAR, is not rounded as a total is.
        maximumFractionDigits: 3,
      })
        // CLDR ends Arabic currency symbols with a period, which reads as the end of a sentence.
        .replace(/\.(?=\u200F*$)/, ''),
  };
}

export const getFormatters = cacheByOptions(createFormatters);
