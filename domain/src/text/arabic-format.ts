import { parseTimeOfDay } from '../projects/business-hours';
import { getWeekday, type LocalDate } from '../projects/local-date';
import { getCurrencyDecimals } from '../projects/money';
import { normalizeLine } from './normalize';

export const ARABIC_DAY_NAMES = ['الأحد', 'الاثنين', 'الثلاثاء', 'الأربعاء', 'الخميس', 'الجمعة', 'السبت'];
const MONTH_NAMES = 'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر'.split(' ');

export function formatArabicTime(time: string): string {
  const hour = Math.floor(parseTimeOfDay(time) / 60);
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'صباحاً' : 'مساءً'}`;
}

/** The year is written only if it is not that of `today`. */
export function formatArabicDate(date: LocalDate, today: LocalDate): string {
  const day = new Date(date);
  const year = date.slice(0, 4);
  const text = `${ARABIC_DAY_NAMES[getWeekday(date)]} ${day.getUTCDate()} ${MONTH_NAMES[day.getUTCMonth()]}`;
  return today.startsWith(year) ? text : `${text} ${year}`;
}

/** No digit grouping, because «1,250» reads as a fraction where a currency has three decimals. */
export function formatArabicPrice(amount: number, currency: string): string {
  const text = amount.toLocaleString('ar-u-nu-latn', {
    style: 'currency',
    currency,
    useGrouping: false,
    minimumFractionDigits: Number.isInteger(amount) ? 0 : getCurrencyDecimals(currency),
    maximumFractionDigits: 3,
  });
  return normalizeLine(text).replace(/\.$/, '');
}
