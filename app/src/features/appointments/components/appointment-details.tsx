import { MINUTE_MS, type Appointment, type AppointmentStatus, type WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Row } from '@/components/ui/stack';
import { CustomerLinkCard } from '@/features/customers/components/customer-link-card';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaffNames } from '@/infrastructure/session/directory.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useTimeRangeLabel } from '../hooks/appointment-labels.hook';
import { useAppointmentStatusChange } from '../hooks/appointment-status.hook';
import { APPOINTMENT_STATUS_APPEARANCE } from '../services/appointment-status';

export function AppointmentDetails({ appointment }: { appointment: WithId<Appointment> }): ReactNode {
  const { t } = useTranslation('appointments');
  const { formatDate, formatDuration } = useProjectFormatters();
  const staffName = useStaffNames().get(appointment.staffId);
  const timeRange = useTimeRangeLabel(appointment);
  const { changeStatus, pendingStatus, error } = useAppointmentStatusChange(appointment);
  const nextStatuses: AppointmentStatus[] =
    appointment.status === 'booked' ? ['done', 'no_show', 'cancelled'] : ['booked'];

  return (
    <>
      <CustomerLinkCard link={appointment} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="time-outline" />}
          title={timeRange}
          subtitle={`${formatDate(appointment.start, 'weekdayDayMonth')} · ${formatDuration(appointment.durationMin * MINUTE_MS)}`}
        />
        <ListRow
          leading={<IconTile icon="medkit-outline" />}
          title={appointment.service}
          subtitle={t('service')}
          lineCount={4}
        />
        <ListRow leading={<IconTile icon="person-outline" />} title={staffName} subtitle={t('staffMember')} />
      </RowGroup>
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Row gap="sm" wrap>
        {nextStatuses.map((status) => (
          <Button
            key={status}
            flex
            size="compact"
            variant={status === 'cancelled' ? 'dangerOutline' : 'secondary'}
            icon={APPOINTMENT_STATUS_APPEARANCE[status].icon}
            label={t(`statusActions.${status}`)}
            isLoading={status === pendingStatus}
            disabled={pendingStatus !== undefined && status !== pendingStatus}
            onPress={() => changeStatus(status)}
          />
        ))}
      </Row>
    </>
  );
}
