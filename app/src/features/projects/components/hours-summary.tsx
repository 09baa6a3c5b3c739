import type { HoursRange } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useShiftFormatter } from '../hooks/shift-formatter.hook';
import { groupDays } from '../services/weekly-hours';
import { ValueRow } from './value-row';

export function HoursSummary({ hours }: { hours: HoursRange[] }): ReactNode {
  const { formatWeekday } = useFormatters();
  const formatShifts = useShiftFormatter();
  return groupDays(hours).map(({ firstDay, lastDay, shifts }) => (
    <ValueRow
      key={firstDay}
      label={[...new Set([firstDay, lastDay])].map(formatWeekday).join(' – ')}
      value={formatShifts(shifts)}
    />
  ));
}
