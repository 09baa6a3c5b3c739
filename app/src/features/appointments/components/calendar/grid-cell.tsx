import {
  findCellRange,
  findFreeSlot,
  MIN_APPOINTMENT_DURATION_MIN,
  type AppointmentSlot,
  type Booking,
  type CalendarCell,
} from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import type { BookableStaff } from '@/features/appointments/hooks/bookable-staff.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useStyles } from './time-grid.styles';

interface GridCellProps {
  /** Undefined if the row's wall-clock time is not part of the column's day. */
  cell: CalendarCell | undefined;
  /** Shown while the cell is free. */
  label?: ReactNode;
  style: StyleProp<ViewStyle>;
  bookableStaff: BookableStaff[];
  appointments: Booking[];
  onBook: (slot: AppointmentSlot) => void;
}

/** A button if one of `bookableStaff` is free in the cell. */
export function GridCell({ cell, label, style, bookableStaff, appointments, onBook }: GridCellProps): ReactNode {
  const { t } = useTranslation('appointments');
  const styles = useStyles();
  const { formatDate, formatTime } = useProjectFormatters();
  const cellStyle = [styles.cell, style];
  if (!cell || !bookableStaff.some(({ workingRanges }) => findCellRange(cell.minute, workingRanges))) {
    return <View style={[cellStyle, styles.closedCell]} />;
  }

  for (const { displayName, ...criteria } of bookableStaff) {
    const slot = findFreeSlot(cell, { ...criteria, minDurationMin: MIN_APPOINTMENT_DURATION_MIN, appointments });
    if (!slot) continue;
    const time = formatTime(slot.start);
    return (
      <Pressable
        aria-label={t('calendar.bookSlot', { time, date: formatDate(slot.start, 'weekdayDayMonth'), displayName })}
        onPress={() => onBook(slot)}
        style={cellStyle}
      >
        {({ hovered, pressed }) =>
          hovered || pressed ? (
            <Text variant="caption" weight="semibold" color="primary" align="center">
              {time}
            </Text>
          ) : (
            label && (
              <Text variant="caption" color="textMuted" align="center" numberOfLines={2}>
                {label}
              </Text>
            )
          )
        }
      </Pressable>
    );
  }
  return <View style={cellStyle} />;
}
