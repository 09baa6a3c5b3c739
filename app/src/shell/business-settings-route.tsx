import type { ReactNode } from 'react';
import { AffectedAppointments } from '@/features/appointments/components/affected-appointments';
import { BusinessSettingsScreen } from '@/features/projects/screens/business-settings.screen';
import { useHasAccess, useProject } from '@/infrastructure/session/session.hook';
import type { StackScreenProps } from '@/navigation/routes';

/** Composed here, because `projects` is in a lower layer than `appointments`. */
export function BusinessSettingsRoute(props: StackScreenProps<'BusinessSettings'>): ReactNode {
  const isClinic = useProject().type === 'clinic';
  const canReadAppointments = useHasAccess('appointments');
  return (
    <BusinessSettingsScreen {...props} hoursFooter={isClinic && canReadAppointments && <AffectedAppointments />} />
  );
}
