import type { Appointment, AppointmentSlot, Staff, WithId } from '@tafaddal/domain';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Row } from '../../../../components/ui/stack';
import type { CalendarRange } from '../../hooks/calendar-range.hook';
import { useGridMetrics } from '../../hooks/grid-metrics.hook';
import { getGridOffset, type CalendarRow } from '../../services/calendar-layout';
import { DayHeading, StaffHeading } from './column-headings';
import { GridColumn } from './grid-column';
import { TimeAxis } from './time-axis';
import { useStyles } from './time-grid.styles';

/** Below this width, the day view shows all staff in one column. */
const MIN_STAFF_COLUMN_WIDTH = 76;
const VISIBLE_PAST_MIN = 60;

export interface TimeGridProps {
  range: CalendarRange;
  rows: CalendarRow[];
  staff: WithId<Staff>[];
  appointments: WithId<Appointment>[];
  openAppointmentId: string | undefined;
  onOpen: (appointmentId: string) => void;
  onBook: (slot: AppointmentSlot) => void;
}

/** One column per day in the week view, and one per staff member in the day view. Opens at the current time. */
export function TimeGrid({ range, rows, staff, appointments, ...columnProps }: TimeGridProps): ReactNode {
  const { view, days, now, today } = range;
  const { t } = useTranslation('appointments');
  const styles = useStyles();
  const { axisWidth, minuteHeight } = useGridMetrics();
  const scrollViewRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState<number | null>(null);

  const columnsWidth = (contentWidth ?? 0) - axisWidth;
  const hasStaffColumns = view === 'day' && staff.length > 0 && columnsWidth / staff.length >= MIN_STAFF_COLUMN_WIDTH;
  const staffGroups = hasStaffColumns ? staff.map((member) => [member]) : [staff];
  const columns = contentWidth === null ? [] : days.flatMap((day) => staffGroups.map((group) => ({ day, group })));

  function handleContentSizeChange(width: number): void {
    // A hidden tab reports a width of 0.
    if (width === 0) return;
    setContentWidth(width);
    const [nowOffset] = days.flatMap((day) => getGridOffset(now, day, rows) ?? []);
    if (contentWidth !== null || nowOffset === undefined) return;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, nowOffset - VISIBLE_PAST_MIN) * minuteHeight, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      stickyHeaderIndices={[0]}
      contentContainerStyle={styles.scrollContent}
      onContentSizeChange={handleContentSizeChange}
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
              <StaffHeading key={index} name={(hasStaffColumns && group[0]?.displayName) || t('calendar.allStaff')} />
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
