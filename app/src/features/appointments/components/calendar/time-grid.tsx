import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Row } from '@/components/ui/stack';
import { useGridMetrics } from '@/features/appointments/hooks/grid-metrics.hook';
import { useGridScroll } from '@/features/appointments/hooks/grid-scroll.hook';
import type { CalendarColumn, CalendarRow } from '@/features/appointments/services/calendar-layout';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { DayHeading, StaffHeading } from './column-headings';
import { GridColumn } from './grid-column';
import { TimeAxis } from './time-axis';
import { useStyles } from './time-grid.styles';
import type { CalendarViewProps } from './week-agenda';

interface TimeGridProps extends CalendarViewProps {
  rows: CalendarRow[];
  columns: CalendarColumn[];
}

/** One column per day in the week view, and one per staff member in the day view. */
export function TimeGrid({ range, rows, columns, appointments, ...columnProps }: TimeGridProps): ReactNode {
  const { view, now, today } = range;
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const { axisWidth } = useGridMetrics();
  const [contentWidth, setContentWidth] = useState<number | null>(null);

  const columnsWidth = (contentWidth ?? 0) - axisWidth;
  const visibleColumns = contentWidth === null ? [] : columns;
  const hasStaffColumns = view === 'day' && columns.length > 1;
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
          {visibleColumns.map(({ day, staff: [member] }, index) =>
            view === 'week' ? (
              <DayHeading
                key={index}
                date={day.date}
                isToday={day.date === today}
                onPress={() => range.showDay(day.date)}
              />
            ) : (
              hasStaffColumns && isWideLayout && member && <StaffHeading key={index} staff={member} />
            ),
          )}
        </View>
      </View>
      <Row align="flex-start">
        <TimeAxis rows={rows} />
        {visibleColumns.map((column, index) => (
          <GridColumn
            key={index}
            {...columnProps}
            column={column}
            rows={rows}
            cellLabel={hasStaffColumns && !isWideLayout ? column.staff[0]?.displayName : undefined}
            width={columnsWidth / columns.length}
            now={now}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
