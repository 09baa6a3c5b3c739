import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CalendarRange } from '@/features/appointments/hooks/calendar-range.hook';
import { listWeekDates } from '@/features/appointments/services/week-dates';
import { DayHeading } from './column-headings';
import { useStyles } from './time-grid.styles';

export function WeekStrip({ range }: { range: CalendarRange }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {listWeekDates(range.date).map((date) => (
        <DayHeading
          key={date}
          date={date}
          isToday={date === range.today}
          isSelected={date === range.date}
          onPress={() => range.showDate(date)}
        />
      ))}
    </View>
  );
}
