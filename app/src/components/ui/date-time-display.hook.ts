import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import type { DateTimeFieldProps } from './date-time-field.types';
import type { IconName } from './icon';

export function useDateTimeDisplay(
  mode: DateTimeFieldProps['mode'],
  value: string,
): { valueLabel: string; icon: IconName } {
  const { formatLocalDate, formatTimeOfDay } = useFormatters();
  return mode === 'date'
    ? { valueLabel: formatLocalDate(value), icon: 'calendar-outline' }
    : { valueLabel: formatTimeOfDay(value), icon: 'time-outline' };
}
