import { getCurrentReminder, type Appointment } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { SwitchRow } from '@/components/ui/switch';
import { showErrorToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { getProjectDocument } from '@/infrastructure/firestore/collections';
import { useLiveDocument } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject, useProjectScope } from '@/infrastructure/session/session.hook';
import { REMINDER_APPEARANCE } from '../services/appointment-status';

export function ReminderNotice({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'reminder' });
  const state = getCurrentReminder(appointment)?.state;
  return state && <Notice title={t(`states.${state}`)} message={t(`hints.${state}`)} {...REMINDER_APPEARANCE[state]} />;
}

/** Renders nothing while the clinic's reminders are off. */
export function CustomerRemindersSwitch({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation('appointments', { keyPrefix: 'reminder' });
  const reference = getProjectDocument(useProjectScope(), 'customers', customerId);
  const { data: customer } = useLiveDocument(useProject().remindersEnabled ? reference : null);
  const { mutate, isPending } = useOperation('setCustomerReminders', { onError: showErrorToast });
  return (
    customer && (
      <SwitchRow
        label={t('enabled')}
        value={!customer.remindersStopped}
        disabled={isPending}
        onValueChange={(enabled) => mutate({ customerId, enabled })}
      />
    )
  );
}
