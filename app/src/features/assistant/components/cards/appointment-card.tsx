import type { Appointment, WithId } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { AppointmentDetailsSheet } from '@/features/appointments/components/appointment-details-sheet';
import { AppointmentStatusBadge } from '@/features/appointments/components/appointment-status-badge';
import { useAppointmentSummary, usePatientTitle } from '@/features/appointments/hooks/appointment-labels.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { RecordCard, type ChoiceProps } from './record-card';

export function AppointmentCard({
  appointment,
  onChoose,
}: ChoiceProps & { appointment: WithId<Appointment> }): ReactNode {
  const { formatDateTime } = useProjectFormatters();
  const title = usePatientTitle(appointment);
  const summary = useAppointmentSummary(appointment);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RecordCard
        title={title}
        leading={<IconTile icon="calendar-outline" />}
        badge={<AppointmentStatusBadge status={appointment.status} />}
        onOpen={() => setIsOpen(true)}
        onChoose={onChoose}
      >
        <Text variant="secondary">{formatDateTime(appointment.start)}</Text>
        <Text variant="secondary" color="textMuted" numberOfLines={2}>
          {summary}
        </Text>
      </RecordCard>
      {isOpen && <AppointmentDetailsSheet appointmentId={appointment.id} onClose={() => setIsOpen(false)} />}
    </>
  );
}
