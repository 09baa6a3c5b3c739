import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import type { CalendarData } from '@/features/appointments/hooks/calendar-data.hook';
import { useStaffColorNames } from '@/features/appointments/hooks/staff-colors.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { StaffColorDot } from '../staff/staff-color-dot';

export interface CalendarFilter {
  /** Null matches all staff. */
  staffId: string | null;
  includesCancelled: boolean;
}

export interface CalendarFiltersProps extends Pick<CalendarData, 'staff' | 'appointments'> {
  filter: CalendarFilter;
  onChange: (filter: CalendarFilter) => void;
}

export function CalendarFilters({ staff, appointments, filter, onChange }: CalendarFiltersProps): ReactNode {
  const { t } = useTranslation('appointments');
  const isWideLayout = useIsWideLayout();
  const colorNames = useStaffColorNames();
  const staffOptions = [{ id: null, displayName: t('calendar.allStaff') }, ...staff];
  const cancelledCount = appointments.filter(
    ({ staffId, status }) => status === 'cancelled' && (filter.staffId === null || staffId === filter.staffId),
  ).length;

  return (
    <ChipRow wrap={!isWideLayout} label={t('calendar.filters')}>
      {staffOptions.map(({ id, displayName }) => (
        <Chip
          key={id}
          label={displayName}
          leading={id !== null && <StaffColorDot colorName={colorNames.get(id)} />}
          isSelected={id === filter.staffId}
          onPress={() => onChange({ ...filter, staffId: id })}
        />
      ))}
      {cancelledCount > 0 && (
        <Chip
          icon="close-circle-outline"
          label={t('calendar.cancelledFilter', { cancelledCount })}
          isSelected={filter.includesCancelled}
          onPress={() => onChange({ ...filter, includesCancelled: !filter.includesCancelled })}
        />
      )}
    </ChipRow>
  );
}
