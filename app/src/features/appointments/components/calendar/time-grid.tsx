import type { Staff, WithId } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Row } from '@/components/ui/stack';
import { useGridMetrics } from '@/features/appointments/hooks/grid-metrics.hook';
import { useGridScroll } from '@/features/appointments/hooks/grid-scroll.hook';
import type { CalendarRow } from '@/features/appointments/services/calendar-layout';
import { DayHeading, StaffHeading } from './column-headings';
import { GridColumn } from './grid-column';
import { TimeAxis } from './time-axis';
import { useStyles } from './time-grid.styles';
import type { CalendarViewProps } from './week-agenda';

/** Below this width, the day view shows all staff in one column. */
const MIN_STAFF_COLUMN_WIDTH = 76;

interface TimeGridProps extends CalendarViewProps {
  rows: CalendarRow[];
  staff: WithId<Staff>[];
}

/** One column per day in the week view, and one per staff member in the day view. */
export function TimeGrid({ range, rows, staff, appointments, ...columnProps }: TimeGridProps): ReactNode {
  const { view, days, now, today } = range;
  const styles = useStyles();
  const { axisWidth } = useGridMetrics();
  const [contentWidth, setContentWidth] = useState<number | null>(null);

  const columnsWidth = (contentWidth ?? 0) - axisWidth;
  const hasStaffColumns = view === 'day' && staff.length > 0 && columnsWidth / staff.length >= MIN_STAFF_COLUMN_WIDTH;
  const staffGroups = hasStaffColumns ? staff.map((member) => [member]) : [staff];
  const columns = contentWidth === null ? [] : days.flatMap((day) => staffGroups.map((group) => ({ day, group })));
  const selectedStart = appointments.find(({ id }) => id === columnProps.selectedAppointmentId)?.start;
  const scrollProps = useGridScroll({ range, rows, selectedStart, isMeasured: contentWidth !== null });

  return (
    <ScrollView
      {...scrollProps}
      stickyHeaderIndices={[0]}
      contentContainerStyle={styles.scrollContent}
      // A hidden tab reports a width of 0.
      onContentSizeChange={(width) => width > 0 && setContentWidth(width)}
    >
      {/* React Native moves the style of a sticky child to its wrapper, so the row is nested. */}
      <View>
        <View style={[styles.header, { paddingStart: axisWidth }]}>
          {columns.map(({ day, group }, index) =>
            view === 'week' ? (
              <DayHeading
                key={index}
                date={day.date}
                isToday={day.date === today}
                onPress={() => range.showDay(day.date)}
              />
            ) : (
              columns.length > 1 && <StaffHeading key={index} name={group[0]?.displayName ?? ''} />
            ),
          )}
        </View>
      </View>
      <Row align="flex-start">
        <TimeAxis rows={rows} />
        {columns.map(({ day, group }, index) => (
          <GridColumn
            key={index}
            {...columnProps}
            day={day}
            rows={rows}
            staff={group}
            appointments={appointments.filter(({ staffId }) => group.some(({ id }) => id === staffId))}
            width={columnsWidth / columns.length}
            now={now}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
