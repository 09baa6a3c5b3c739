import { getLocalInstant, type Appointment } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useProject, useProjectScope } from '@/infrastructure/session/session.hook';
import { useToday } from '@/infrastructure/session/today.hook';
import { useAppointmentMark, useAppointmentSummary } from '../hooks/appointment-labels.hook';
import { getNextAppointmentQuery } from '../services/appointments.service';
import { AppointmentDetailsSheet } from './appointment-details-sheet';
import { AppointmentStatusBadge } from './appointment-status-badge';

function PinnedAppointmentRow({ appointment, onPress }: { appointment: Appointment; onPress: () => void }): ReactNode {
  const { formatDateTime } = useProjectFormatters();
  const mark = useAppointmentMark(appointment);
  return (
    <ListRow
      testID="pinned-record"
      title={formatDateTime(appointment.start)}
      subtitle={[appointment.familyMember, useAppointmentSummary(appointment)].filter(Boolean).join(' · ')}
      lineCount={1}
      leading={<Icon name="calendar-outline" color="primary" />}
      trailing={mark ? <Badge {...mark} /> : <AppointmentStatusBadge status="booked" />}
      onPress={onPress}
    />
  );
}

export function PinnedAppointment({ customerId }: { customerId: string }): ReactNode {
  const todayStart = getLocalInstant(useToday(), useProject().timezone);
  const [appointment] = useLiveQuery(getNextAppointmentQuery(useProjectScope(), customerId, todayStart)).data ?? [];
  const [openId, setOpenId] = useState<string | null>(null);
  return (
    <>
      {appointment && <PinnedAppointmentRow appointment={appointment} onPress={() => setOpenId(appointment.id)} />}
      {openId && <AppointmentDetailsSheet appointmentId={openId} onClose={() => setOpenId(null)} />}
    </>
  );
}
