import type { LocalDate } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useStyles } from './time-grid.styles';

interface DayHeadingProps {
  date: LocalDate;
  isToday: boolean;
  /** Undefined where no day can be selected; today is then emphasized instead. */
  isSelected?: boolean;
  onPress: () => void;
}

export function DayHeading({ date, isToday, isSelected, onPress }: DayHeadingProps): ReactNode {
  const styles = useStyles();
  const { formatLocalDate } = useProjectFormatters();
  const isEmphasized = isSelected ?? isToday;
  return (
    <Pressable
      aria-label={formatLocalDate(date, 'weekdayDayMonth')}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={styles.heading}
    >
      <Text hasLimitedScale variant="caption" color={isToday ? 'primary' : 'textMuted'} numberOfLines={1}>
        {formatLocalDate(date, 'weekdayShort')}
      </Text>
      <View style={[styles.dayNumber, isToday && styles.todayNumber, isEmphasized && styles.emphasizedNumber]}>
        <Text hasLimitedScale variant="label" color={isEmphasized ? 'onPrimary' : 'text'} align="center">
          {new Date(date).getUTCDate()}
        </Text>
      </View>
    </Pressable>
  );
}

export function StaffHeading({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.heading, styles.staffHeading]}>
      <Text variant="secondary" weight="semibold" align="center" numberOfLines={2}>
        {name}
      </Text>
    </View>
  );
}
