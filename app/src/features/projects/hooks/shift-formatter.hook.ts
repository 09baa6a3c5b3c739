import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import type { Shift } from '../services/weekly-hours';

/** Returns a function that formats a day's shifts, one per line. */
export function useShiftFormatter(): (shifts: Shift[]) => string {
  const { t } = useTranslation('projects');
  const { formatTimeOfDay } = useFormatters();
  const formatShift = ({ open, close }: Shift): string =>
    open === close ? t('hours.allDay') : `${formatTimeOfDay(open)} – ${formatTimeOfDay(close)}`;
  return (shifts) => shifts.map(formatShift).join('\n') || t('hours.closed');
}
