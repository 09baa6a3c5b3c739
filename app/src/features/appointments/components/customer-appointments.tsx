import type { Appointment } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { CustomerRecordsSection } from '@/features/customers/components/customer-records-section';
import { usePagedLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useProjectScope } from '@/infrastructure/session/session.hook';
import { useAppointmentSummary } from '../hooks/appointment-labels.hook';
import { getCustomerAppointmentsQuery } from '../services/appointments.service';
import { AppointmentDetailsSheet } from './appointment-details-sheet';
import { AppointmentStatusBadge } from './appointment-status-badge';

function AppointmentCard({ appointment, onPress }: { appointment: Appointment; onPress: () => void }): ReactNode {
  const { formatDateTime } = useProjectFormatters();
  const summary = useAppointmentSummary(appointment);
  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="label">{formatDateTime(appointment.start)}</Text>
          <AppointmentStatusBadge status={appointment.status} />
        </Row>
        <Text variant="secondary" color="textMuted">
          {appointment.familyMember ? `${appointment.familyMember} · ${summary}` : summary}
        </Text>
      </Column>
    </Card>
  );
}

export function CustomerAppointments({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation('appointments');
  const appointments = usePagedLiveQuery(getCustomerAppointmentsQuery(useProjectScope(), customerId));
  const [openAppointmentId, setOpenAppointmentId] = useState<string | null>(null);
  return (
    <>
      <CustomerRecordsSection
        title={t('customer.title')}
        emptyMessage={t('customer.empty')}
        query={appointments}
        renderItem={(appointment) => (
          <AppointmentCard
            key={appointment.id}
            appointment={appointment}
            onPress={() => setOpenAppointmentId(appointment.id)}
          />
        )}
      />
      {openAppointmentId && (
        <AppointmentDetailsSheet appointmentId={openAppointmentId} onClose={() => setOpenAppointmentId(null)} />
      )}
    </>
  );
}
