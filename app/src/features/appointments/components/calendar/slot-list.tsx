import { FlashList } from '@shopify/flash-list';
import { CELL_DURATION_MIN, MINUTE_MS, type CalendarDay, type Staff, type WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useBookableStaff } from '@/features/appointments/hooks/bookable-staff.hook';
import { useStaffColorNames } from '@/features/appointments/hooks/staff-colors.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { AppointmentBlock } from './appointment-block';
import { GridCell } from './grid-cell';
import { useStyles } from './slot-list.styles';
import type { CalendarViewProps } from './week-agenda';

interface SlotListProps extends CalendarViewProps {
  day: CalendarDay;
  staff: WithId<Staff>[];
}

/** A day whose staff columns would be too narrow: each half hour is a row that grows to fit its appointments. */
export function SlotList({
  day,
  staff,
  range,
  appointments,
  selectedAppointmentId,
  onOpen,
  onBook,
}: SlotListProps): ReactNode {
  const styles = useStyles();
  const { formatTime } = useProjectFormatters();
  const colorNames = useStaffColorNames();
  const bookableStaff = useBookableStaff(day.date, staff);
  const getCellIndex = (instant: Date): number => Math.floor((+instant - +day.start) / (CELL_DURATION_MIN * MINUTE_MS));
  const rows = day.cells
    .map((cell, index) => ({
      cell,
      cellsFromNow: index - getCellIndex(range.now),
      cellAppointments: appointments.filter(({ start }) => Math.max(0, getCellIndex(start)) === index),
    }))
    .filter(({ cell, cellAppointments }) => cell.openPeriod || cellAppointments.length > 0);
  const currentRowIndex = day.date === range.today ? rows.findIndex(({ cellsFromNow }) => cellsFromNow >= -1) : 0;

  return (
    <FlashList
      data={rows}
      keyExtractor={({ cell }) => cell.start.toISOString()}
      initialScrollIndex={currentRowIndex > 0 ? currentRowIndex : undefined}
      renderItem={({ item: { cell, cellsFromNow, cellAppointments } }) => (
        <Row align="stretch" style={styles.row}>
          <Text
            variant="caption"
            align="center"
            color={cellsFromNow === 0 ? 'primary' : 'textMuted'}
            weight={cellsFromNow === 0 ? 'semibold' : undefined}
            style={styles.time}
          >
            {formatTime(cell.start)}
          </Text>
          <Row flex wrap align="stretch" style={styles.blocks}>
            {cellAppointments.map((appointment) => (
              <AppointmentBlock
                key={appointment.id}
                appointment={appointment}
                colorName={colorNames.get(appointment.staffId)}
                style={styles.block}
                isSelected={appointment.id === selectedAppointmentId}
                onOpen={onOpen}
              />
            ))}
          </Row>
          <GridCell
            cell={cell}
            label={<Icon name="add" size={18} color="primary" />}
            style={styles.freeCell}
            bookableStaff={bookableStaff}
            appointments={appointments}
            onBook={onBook}
          />
        </Row>
      )}
    />
  );
}
