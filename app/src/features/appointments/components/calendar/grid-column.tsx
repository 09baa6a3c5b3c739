import { CELL_DURATION_MIN, type AppointmentSlot } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBookableStaff } from '@/features/appointments/hooks/bookable-staff.hook';
import { useGridMetrics } from '@/features/appointments/hooks/grid-metrics.hook';
import { useStaffColorNames } from '@/features/appointments/hooks/staff-colors.hook';
import {
  getBlockWidth,
  getGridOffset,
  getRowKey,
  type CalendarColumn,
  type CalendarRow,
} from '@/features/appointments/services/calendar-layout';
import { AppointmentBlock } from './appointment-block';
import { GridCell } from './grid-cell';
import { useStyles } from './time-grid.styles';

const MIN_WIDTH_FOR_TIME_RANGE = 140;
/** The height of one line of text, in minutes of grid height. */
const LINE_HEIGHT_MIN = 9.5;

interface GridColumnProps {
  column: CalendarColumn;
  rows: CalendarRow[];
  /** Shown in the free cell of each hour, for a column without a heading. */
  cellLabel?: string;
  width: number;
  now: Date;
  selectedAppointmentId: string | undefined;
  onOpen: (appointmentId: string) => void;
  onBook: (slot: AppointmentSlot) => void;
}

export function GridColumn({
  column,
  rows,
  cellLabel,
  width,
  now,
  selectedAppointmentId,
  onOpen,
  onBook,
}: GridColumnProps): ReactNode {
  const { day, staff, blocks } = column;
  const styles = useStyles();
  const colorNames = useStaffColorNames();
  const { minuteHeight, rowHeight } = useGridMetrics();
  const cellsByRowKey = new Map(day.cells.map((cell) => [getRowKey(cell), cell]));
  const dayAppointments = blocks.map(({ appointment }) => appointment);
  const bookableStaff = useBookableStaff(day.date, staff);
  const nowOffset = getGridOffset(now, day, rows);
  const isRowEmpty = (rowIndex: number): boolean =>
    blocks.every(
      ({ top, bottom }) => bottom <= rowIndex * CELL_DURATION_MIN || top >= (rowIndex + 1) * CELL_DURATION_MIN,
    );

  return (
    <View style={styles.column}>
      {rows.map((row, rowIndex) => (
        <GridCell
          key={getRowKey(row)}
          cell={cellsByRowKey.get(getRowKey(row))}
          label={row.minute % 60 === 0 && isRowEmpty(rowIndex) ? cellLabel : undefined}
          style={[row.endsHour ? styles.hourEnd : styles.halfHourEnd, { height: rowHeight }]}
          bookableStaff={bookableStaff}
          appointments={dayAppointments}
          onBook={onBook}
        />
      ))}
      {blocks.map(({ appointment, top, bottom, laneIndex, laneCount }) => {
        const blockWidth = getBlockWidth(column, width, laneCount);
        return (
          <AppointmentBlock
            key={appointment.id}
            appointment={appointment}
            colorName={colorNames.get(appointment.staffId)}
            style={{
              position: 'absolute',
              top: top * minuteHeight,
              height: (bottom - top) * minuteHeight,
              start: laneIndex * blockWidth,
              width: blockWidth,
            }}
            lineCount={Math.floor((bottom - top) / LINE_HEIGHT_MIN)}
            isNarrow={blockWidth < MIN_WIDTH_FOR_TIME_RANGE}
            isSelected={appointment.id === selectedAppointmentId}
            onOpen={onOpen}
          />
        );
      })}
      {nowOffset !== null && (
        <View testID="now-line" style={[styles.nowLine, { top: nowOffset * minuteHeight }]}>
          <View style={styles.nowDot} />
        </View>
      )}
    </View>
  );
}
