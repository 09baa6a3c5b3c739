import type { HoursRange } from '@tafaddal/domain';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { getShifts, WEEK_DAYS, type Shift } from '../services/weekly-hours';

/** Returns a function that formats a day's shifts, one per line. */
export function useShiftFormatter(): (shifts: Shift[]) => string {
  const { t } = useTranslation('projects');
  const { formatTimeOfDay } = useFormatters();
  const formatShift = ({ open, close }: Shift): string =>
    open === close ? t('hours.allDay') : `${formatTimeOfDay(open)} – ${formatTimeOfDay(close)}`;
  return (shifts) => shifts.map(formatShift).join('\n') || t('hours.closed');
}

/** Returns a function that formats a week's hours, one day after another. */
export function useWeeklyHoursFormatter(): (hours: HoursRange[]) => string {
  const { formatWeekday } = useFormatters();
  const formatShifts = useShiftFormatter();
  return (hours) => WEEK_DAYS.map((day) => `${formatWeekday(day)}: ${formatShifts(getShifts(hours, day))}`).join('\n');
}
