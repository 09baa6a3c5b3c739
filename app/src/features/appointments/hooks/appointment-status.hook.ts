import {
  getRevision,
  type Appointment,
  type AppointmentStatus,
  type OperationError,
  type WithId,
} from '@tafaddal/domain';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

interface AppointmentStatusChange {
  /** Asks before cancelling. */
  changeStatus: (status: AppointmentStatus) => Promise<void>;
  pendingStatus: AppointmentStatus | undefined;
  error: OperationError | null;
}

export function useAppointmentStatusChange(appointment: WithId<Appointment>): AppointmentStatusChange {
  const { t } = useTranslation('appointments');
  const { mutate, isPending, variables, error } = useOperation('setAppointmentStatus');

  async function changeStatus(status: AppointmentStatus): Promise<void> {
    if (isPending || status === appointment.status) return;
    if (status === 'cancelled') {
      const isConfirmed = await requestConfirmation({
        title: t('cancel.title'),
        message: t('cancel.message'),
        confirmLabel: t('statusActions.cancelled'),
        cancelLabel: t('cancel.keep'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    mutate({ appointmentId: appointment.id, status, expectedRevision: getRevision(appointment) });
  }

  return { changeStatus, pendingStatus: isPending ? variables.status : undefined, error };
}
