import {
  CalendarDate,
  GregorianCalendar,
  IslamicUmalquraCalendar,
  parseDate,
  toCalendar,
} from '@internationalized/date';
import type { HoursException, HoursRange, LocalDate } from '@tafaddal/domain';

/** `name` is Arabic in every locale, because the assistant's replies quote it. Days are of the Hijri `month`. */
const HOLIDAYS = [
  { key: 'ramadan', name: 'رمضان', month: 9, firstDay: 1, lastDay: 30, isClosed: false },
  { key: 'eidAlFitr', name: 'عيد الفطر', month: 10, firstDay: 1, lastDay: 3, isClosed: true },
  { key: 'eidAlAdha', name: 'عيد الأضحى', month: 12, firstDay: 10, lastDay: 13, isClosed: true },
] as const;

interface HolidayPreset {
  key: (typeof HOLIDAYS)[number]['key'];
  exception: HoursException;
}

// The library has its own tables, and Hermes' Intl has no Islamic calendar to rely on.
const HIJRI_CALENDAR = new IslamicUmalquraCalendar();

/** Day 30 of a month that has 29 is its last day. */
function convertHijriDate(year: number, month: number, day: number): LocalDate {
  return toCalendar(new CalendarDate(HIJRI_CALENDAR, year, month, day), new GregorianCalendar()).toString();
}

/** The current or next Ramadan and Eids in the Umm al-Qura calendar, earliest first. Ramadan starts with `hours`. */
export function listHolidayPresets(today: LocalDate, hours: HoursRange[]): HolidayPreset[] {
  const currentYear = toCalendar(parseDate(today), HIJRI_CALENDAR).year;
  return HOLIDAYS.map(({ key, name, month, firstDay, lastDay, isClosed }) => {
    const year = convertHijriDate(currentYear, month, lastDay) < today ? currentYear + 1 : currentYear;
    const from = convertHijriDate(year, month, firstDay);
    return { key, exception: { name, from, to: convertHijriDate(year, month, lastDay), hours: isClosed ? [] : hours } };
  }).sort((first, second) => Date.parse(first.exception.from) - Date.parse(second.exception.from));
}
