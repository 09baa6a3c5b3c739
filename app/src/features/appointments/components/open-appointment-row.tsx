import type { Appointment } from '@tafaddal/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useAppointmentMark, useAppointmentSummary } from '../hooks/appointment-labels.hook';
import { AppointmentStatusBadge } from './appointment-status-badge';

export function OpenAppointmentRow({
  appointment,
  ...rowProps
}: PropsWithChildren<ListRowProps> & { appointment: Appointment }): ReactNode {
  const { formatDateTime } = useProjectFormatters();
  const mark = useAppointmentMark(appointment);
  return (
    <ListRow
      {...rowProps}
      title={formatDateTime(appointment.start)}
      subtitle={[appointment.familyMember, useAppointmentSummary(appointment)].filter(Boolean).join(' · ')}
      leading={<Icon name="calendar-outline" color="primary" />}
      trailing={mark ? <Badge {...mark} /> : <AppointmentStatusBadge status="booked" />}
    />
  );
}
