import type { Staff, WithId } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column } from '@/components/ui/stack';
import { useGridMetrics } from '@/features/appointments/hooks/grid-metrics.hook';
import { getMinBlockWidth, layOutColumns, type CalendarRow } from '@/features/appointments/services/calendar-layout';
import { SlotList } from './slot-list';
import { TimeGrid } from './time-grid';
import { WeekAgenda, type CalendarViewProps } from './week-agenda';

/** A narrower block would not identify its patient and staff member. */
const MIN_BLOCK_WIDTHS = { day: 104, week: 80 };

/** The grid if all its blocks are readable, and otherwise a list. */
export function CalendarView({
  rows,
  staff,
  ...props
}: CalendarViewProps & { rows: CalendarRow[]; staff: WithId<Staff>[] }): ReactNode {
  const { view, days } = props.range;
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { axisWidth } = useGridMetrics();
  const [width, setWidth] = useState(windowWidth);
  const day = view === 'day' ? days[0] : undefined;
  const staffGroups = day && staff.length > 0 ? staff.map((member) => [member]) : [staff];
  const columns = layOutColumns(props.appointments, { days, rows, staffGroups });
  const fitsGrid = getMinBlockWidth(columns, width - axisWidth) >= MIN_BLOCK_WIDTHS[view] * fontScale;
  const list = day ? <SlotList {...props} day={day} staff={staff} /> : <WeekAgenda {...props} />;

  return (
    // A hidden tab reports a width of 0.
    <Column flex onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      {fitsGrid ? <TimeGrid {...props} rows={rows} columns={columns} /> : list}
    </Column>
  );
}
