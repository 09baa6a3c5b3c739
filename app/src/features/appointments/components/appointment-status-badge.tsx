import type { AppointmentStatus } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { APPOINTMENT_STATUS_APPEARANCE } from '../services/appointment-status';

export function AppointmentStatusBadge({ status }: { status: AppointmentStatus }): ReactNode {
  const { t } = useTranslation('appointments');
  return <Badge label={t(`statuses.${status}`)} {...APPOINTMENT_STATUS_APPEARANCE[status]} />;
}
