import { getRevision, type Appointment, type AppointmentStatus, type WithId } from '@tafaddal/domain';
import { useMutation } from '@tanstack/react-query';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { saveWithConfirmedWarnings } from '../services/confirm-warnings';

interface AppointmentStatusChange {
  /** Asks before cancelling. */
  changeStatus: (status: AppointmentStatus) => Promise<void>;
  pendingStatus: AppointmentStatus | undefined;
  error: Error | null;
}

export function useAppointmentStatusChange(appointment: WithId<Appointment>): AppointmentStatusChange {
  const { t } = useTranslation('appointments');
  const setStatus = useOperation('setAppointmentStatus');
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (change: { status: AppointmentStatus; expectedRevision: number }) =>
      saveWithConfirmedWarnings((acceptedWarnings) =>
        setStatus.mutateAsync({ ...change, appointmentId: appointment.id, acceptedWarnings }),
      ),
  });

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
    mutate({ status, expectedRevision: getRevision(appointment) });
  }

  return { changeStatus, pendingStatus: isPending ? variables.status : undefined, error };
}
