import { isClosedDay, MINUTE_MS, type Appointment, type CalendarDay, type StaffColorName } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Pressable } from '@/components/ui/pressable';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import {
  useAppointmentMark,
  useAppointmentSummary,
  usePatientTitle,
} from '@/features/appointments/hooks/appointment-labels.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { StaffColorDot } from '../staff/staff-color-dot';
import { useStyles } from './agenda-rows.styles';

interface AgendaDayHeaderProps {
  day: CalendarDay;
  isToday: boolean;
  appointmentCount: number;
  onOpen: () => void;
  onBook: () => void;
}

export function AgendaDayHeader({ day, isToday, appointmentCount, onOpen, onBook }: AgendaDayHeaderProps): ReactNode {
  const { t } = useTranslation('appointments');
  const styles = useStyles();
  const dateLabel = useProjectFormatters().formatLocalDate(day.date, 'weekdayDayMonth');
  const isClosed = isClosedDay(day);
  return (
    <Row style={[styles.dayHeader, isToday && styles.todayHeader]}>
      <Pressable style={styles.dayButton} onPress={onOpen}>
        <Text flex variant="label" color={isToday ? 'primary' : 'text'}>
          {dateLabel}
        </Text>
        <Text variant="secondary" color="textMuted">
          {isClosed && appointmentCount === 0 ? t('calendar.closed') : t('calendar.count', { count: appointmentCount })}
        </Text>
      </Pressable>
      {!isClosed && (
        <IconButton icon="add" color="primary" label={`${t('newAppointment')}: ${dateLabel}`} onPress={onBook} />
      )}
    </Row>
  );
}

interface AgendaRowProps {
  appointment: Appointment;
  colorName: StaffColorName | undefined;
  isSelected: boolean;
  onOpen: () => void;
}

export function AgendaRow({ appointment, colorName, isSelected, onOpen }: AgendaRowProps): ReactNode {
  const { start, durationMin } = appointment;
  const styles = useStyles();
  const { formatTime, formatDuration } = useProjectFormatters();
  const mark = useAppointmentMark(appointment);
  return (
    <ListRow
      testID="agenda-row"
      title={usePatientTitle(appointment)}
      subtitle={useAppointmentSummary(appointment)}
      leading={
        <Row gap="xs">
          <Column style={styles.time}>
            <Text variant="secondary" weight="semibold">
              {formatTime(start)}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatDuration(durationMin * MINUTE_MS)}
            </Text>
          </Column>
          <StaffColorDot colorName={colorName} />
        </Row>
      }
      trailing={mark && <Badge {...mark} />}
      isSelected={isSelected}
      onPress={onOpen}
    />
  );
}
