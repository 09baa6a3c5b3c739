import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { Sheet } from '@/components/ui/sheet';
import { useLinkedCustomerTitle } from '@/features/customers/hooks/customer-labels.hook';
import { getProjectDocument } from '@/infrastructure/firestore/collections';
import { useLiveDocument } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectScope } from '@/infrastructure/session/session.hook';
import { AppointmentDetails } from './appointment-details';
import { AppointmentSheet } from './appointment-sheet';
import { AppointmentStatusBadge } from './appointment-status-badge';

interface AppointmentDetailsSheetProps {
  appointmentId: string;
  onClose: () => void;
}

export function AppointmentDetailsSheet({ appointmentId, onClose }: AppointmentDetailsSheetProps): ReactNode {
  const { t } = useTranslation('appointments');
  const appointmentQuery = useLiveDocument(getProjectDocument(useProjectScope(), 'appointments', appointmentId));
  const appointment = appointmentQuery.data;
  const customerTitle = useLinkedCustomerTitle(appointment);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Sheet
      title={t('appointment')}
      headerActions={appointment && <AppointmentStatusBadge status={appointment.status} />}
      footer={
        appointment && (
          <Button
            flex
            variant="secondary"
            icon="create-outline"
            label={t(appointment.status === 'done' ? 'form.editTitle' : 'edit')}
            onPress={() => setIsEditing(true)}
          />
        )
      }
      onClose={onClose}
    >
      <QueryState query={appointmentQuery}>
        {(data) =>
          data ? (
            <AppointmentDetails appointment={data} />
          ) : (
            <EmptyState icon="search" tone="neutral" title={t('notFound.title')} message={t('notFound.message')} />
          )
        }
      </QueryState>
      {appointment && isEditing && (
        <AppointmentSheet
          appointment={appointment}
          customer={{ id: appointment.customerId, name: customerTitle }}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Sheet>
  );
}
