import type { Appointment, AppointmentSlot, CalendarDay, Staff, WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBookableStaff } from '@/features/appointments/hooks/bookable-staff.hook';
import { useGridMetrics } from '@/features/appointments/hooks/grid-metrics.hook';
import {
  getGridOffset,
  getRowKey,
  layOutBlocks,
  type CalendarRow,
} from '@/features/appointments/services/calendar-layout';
import { useStaffNames } from '@/infrastructure/session/directory.hook';
import { AppointmentBlock } from './appointment-block';
import { GridCell } from './grid-cell';
import { useStyles } from './time-grid.styles';

/** In a column of several staff members, blocks leave a margin in which a colleague's free slot can be pressed. */
const SHARED_COLUMN_FILL_RATIO = 0.92;

interface GridColumnProps {
  day: CalendarDay;
  rows: CalendarRow[];
  staff: WithId<Staff>[];
  /** The appointments of `staff`, ordered by `start`. */
  appointments: WithId<Appointment>[];
  width: number;
  now: Date;
  selectedAppointmentId: string | undefined;
  onOpen: (appointmentId: string) => void;
  onBook: (slot: AppointmentSlot) => void;
}

export function GridColumn({
  day,
  rows,
  staff,
  appointments,
  width,
  now,
  selectedAppointmentId,
  onOpen,
  onBook,
}: GridColumnProps): ReactNode {
  const styles = useStyles();
  const staffNames = useStaffNames();
  const { minuteHeight, rowHeight } = useGridMetrics();
  const cellsByRowKey = new Map(day.cells.map((cell) => [getRowKey(cell), cell]));
  const blocks = layOutBlocks(appointments, day, rows);
  const dayAppointments = blocks.map(({ appointment }) => appointment);
  const bookableStaff = useBookableStaff(day.date, staff);
  const nowOffset = getGridOffset(now, day, rows);
  const isShared = staff.length > 1;

  return (
    <View style={styles.column}>
      {rows.map((row) => (
        <GridCell
          key={getRowKey(row)}
          cell={cellsByRowKey.get(getRowKey(row))}
          height={rowHeight}
          endsHour={row.endsHour}
          bookableStaff={bookableStaff}
          appointments={dayAppointments}
          onBook={onBook}
        />
      ))}
      {blocks.map((block) => (
        <AppointmentBlock
          key={block.appointment.id}
          block={block}
          availableWidth={isShared ? width * SHARED_COLUMN_FILL_RATIO : width - 1}
          staffName={staffNames.get(block.appointment.staffId) ?? ''}
          showsStaffName={isShared}
          isSelected={block.appointment.id === selectedAppointmentId}
          onOpen={onOpen}
        />
      ))}
      {nowOffset !== null && (
        <View testID="now-line" style={[styles.nowLine, { top: nowOffset * minuteHeight }]}>
          <View style={styles.nowDot} />
        </View>
      )}
    </View>
  );
}
