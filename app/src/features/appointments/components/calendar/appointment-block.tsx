import type { Appointment, WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTimeRangeLabel } from '@/features/appointments/hooks/appointment-labels.hook';
import { useGridMetrics } from '@/features/appointments/hooks/grid-metrics.hook';
import { APPOINTMENT_STATUS_APPEARANCE } from '@/features/appointments/services/appointment-status';
import type { CalendarBlock } from '@/features/appointments/services/calendar-layout';
import { useCustomerTitle } from '@/features/customers/hooks/customer-labels.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { TONES } from '@/theme/theme';
import { useTheme } from '@/theme/theme.hook';
import { useStyles } from './appointment-block.styles';

const MIN_WIDTH_FOR_FIRST_NAME = 36;
const MIN_WIDTH_FOR_DETAILS = 64;
const MIN_WIDTH_FOR_TIME_RANGE = 140;
/** The height of one line of text, in minutes of grid height. */
const LINE_HEIGHT_MIN = 9.5;

interface AppointmentBlockProps {
  block: CalendarBlock<WithId<Appointment>>;
  /** The width that the block's lanes share. */
  availableWidth: number;
  staffName: string;
  /** False where the column or the filter already identifies the staff member. */
  showsStaffName: boolean;
  isSelected: boolean;
  onOpen: (appointmentId: string) => void;
}

export function AppointmentBlock({
  block: { appointment, top, bottom, laneIndex, laneCount },
  availableWidth,
  staffName,
  showsStaffName,
  isSelected,
  onOpen,
}: AppointmentBlockProps): ReactNode {
  const { service, status } = appointment;
  const { t } = useTranslation('appointments');
  const { colors } = useTheme();
  const styles = useStyles();
  const { minuteHeight } = useGridMetrics();
  const { formatDate, formatList, formatTime } = useProjectFormatters();
  const title = useCustomerTitle({ name: appointment.customerName, phone: appointment.customerPhone });
  const timeRange = useTimeRangeLabel(appointment);

  const { icon, tone } = APPOINTMENT_STATUS_APPEARANCE[status];
  const { foreground, background } = TONES[tone];
  const width = availableWidth / laneCount;
  const isNarrow = width < MIN_WIDTH_FOR_DETAILS;
  const timeLabel = width < MIN_WIDTH_FOR_TIME_RANGE ? formatTime(appointment.start) : timeRange;
  const detailCount = Math.floor((bottom - top) / LINE_HEIGHT_MIN) - 1;
  const details = [timeLabel, ...(showsStaffName ? [staffName] : []), service].slice(0, detailCount);
  const statusIcon = status !== 'booked' && <Icon name={icon} size={14} color={foreground} />;
  const titleProps = {
    weight: 'semibold',
    color: foreground,
    numberOfLines: 1,
    style: status === 'cancelled' && styles.cancelled,
  } as const;
  const dayLabel = formatDate(appointment.start, 'weekdayDayMonth');

  return (
    <Pressable
      testID="appointment-block"
      aria-label={formatList([title, timeRange, dayLabel, service, staffName, t(`statuses.${status}`)])}
      feedback="dim"
      onPress={() => onOpen(appointment.id)}
      style={[
        styles.target,
        { top: top * minuteHeight, height: (bottom - top) * minuteHeight, start: laneIndex * width, width },
      ]}
    >
      <View
        style={[
          styles.block,
          isNarrow && styles.narrowBlock,
          isSelected && styles.selected,
          { backgroundColor: colors[background], borderColor: colors[foreground] },
        ]}
      >
        {isNarrow ? (
          <Column>
            <Text {...titleProps} variant="caption" align="center">
              {appointment.customerName?.match(width < MIN_WIDTH_FOR_FIRST_NAME ? /\p{L}/u : /\S+/)?.[0]}
            </Text>
            <Row justify="center">{statusIcon}</Row>
          </Column>
        ) : (
          <>
            <Row gap="xs">
              <Text {...titleProps} flex variant="secondary">
                {title}
              </Text>
              {statusIcon}
            </Row>
            {details.map((detail, index) => (
              <Text key={index} variant="caption" color={foreground} numberOfLines={1}>
                {detail}
              </Text>
            ))}
          </>
        )}
      </View>
    </Pressable>
  );
}
