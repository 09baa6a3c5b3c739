import type { LocalDate, Staff, WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useStaffColorNames } from '@/features/appointments/hooks/staff-colors.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { StaffColorDot } from '../staff/staff-color-dot';
import { useStyles } from './time-grid.styles';

interface DayHeadingProps {
  date: LocalDate;
  isToday: boolean;
  onPress: () => void;
}

export function DayHeading({ date, isToday, onPress }: DayHeadingProps): ReactNode {
  const styles = useStyles();
  const { formatLocalDate } = useProjectFormatters();
  return (
    <Pressable aria-label={formatLocalDate(date, 'weekdayDayMonth')} onPress={onPress} style={styles.heading}>
      <Text hasLimitedScale variant="caption" color={isToday ? 'primary' : 'textMuted'} numberOfLines={1}>
        {formatLocalDate(date, 'weekdayShort')}
      </Text>
      <View style={[styles.dayNumber, isToday && styles.todayNumber]}>
        <Text hasLimitedScale variant="label" color={isToday ? 'onPrimary' : 'text'} align="center">
          {new Date(date).getUTCDate()}
        </Text>
      </View>
    </Pressable>
  );
}

export function StaffHeading({ staff }: { staff: WithId<Staff> }): ReactNode {
  const colorName = useStaffColorNames().get(staff.id);
  const styles = useStyles();
  return (
    <View style={[styles.heading, styles.staffHeading]}>
      <StaffColorDot colorName={colorName} />
      <Text variant="secondary" weight="semibold" align="center" numberOfLines={2}>
        {staff.displayName}
      </Text>
    </View>
  );
}
