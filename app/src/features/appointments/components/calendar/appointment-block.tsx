import { occupiesSlot, type Appointment, type StaffColorName, type WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import {
  useAppointmentMark,
  usePatientTitle,
  useTimeRangeLabel,
} from '@/features/appointments/hooks/appointment-labels.hook';
import { useStaffColor } from '@/features/appointments/hooks/staff-colors.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaffNames } from '@/infrastructure/session/directory.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { TONES } from '@/theme/theme';
import { useStyles } from './appointment-block.styles';

interface AppointmentBlockProps {
  appointment: WithId<Appointment>;
  colorName: StaffColorName | undefined;
  /** The position and size. */
  style: ViewStyle;
  /** The lines that fit. The first two are the patient and the staff member. */
  lineCount?: number;
  /** Shows the start in place of the time range. */
  isNarrow?: boolean;
  isSelected: boolean;
  onOpen: (appointmentId: string) => void;
}

export function AppointmentBlock({
  appointment,
  colorName,
  style,
  lineCount = 4,
  isNarrow,
  isSelected,
  onOpen,
}: AppointmentBlockProps): ReactNode {
  const { service, status, start } = appointment;
  const { t } = useTranslation('appointments');
  const styles = useStyles();
  const { accent, tint } = useStaffColor(colorName);
  const { formatDate, formatList, formatTime } = useProjectFormatters();
  const title = usePatientTitle(appointment);
  const staffName = useStaffNames().get(appointment.staffId) ?? '';
  const timeRange = useTimeRangeLabel(appointment);
  const mark = useAppointmentMark(appointment);

  const timeLabel = isNarrow ? formatTime(start) : timeRange;
  const details = [staffName, lineCount >= 4 && timeLabel, lineCount >= 3 && service].filter(Boolean);
  const dayLabel = formatDate(start, 'weekdayDayMonth');

  return (
    <Pressable
      testID="appointment-block"
      aria-label={formatList([title, timeRange, dayLabel, service, staffName, mark?.label ?? t('statuses.booked')])}
      feedback="dim"
      onPress={() => onOpen(appointment.id)}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.block,
          { backgroundColor: tint, borderColor: accent },
          !occupiesSlot(appointment) && styles.released,
          isSelected && styles.selected,
        ]}
      >
        <Row gap="xs">
          <Text
            flex
            variant="secondary"
            weight="semibold"
            numberOfLines={1}
            style={status === 'cancelled' && styles.cancelled}
          >
            {title}
          </Text>
          {mark && <Icon name={mark.icon} size={14} color={TONES[mark.tone].foreground} />}
        </Row>
        {details.map((detail, index) => (
          <Text key={index} variant="caption" color={index === 0 ? 'text' : 'textMuted'} numberOfLines={1}>
            {detail}
          </Text>
        ))}
      </View>
    </Pressable>
  );
}
