import { isStatusPremature, MINUTE_MS, type Appointment, type AppointmentStatus, type WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Paragraph } from '@/components/ui/paragraph';
import { RowGroup } from '@/components/ui/row-group';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { CustomerLinkCard } from '@/features/customers/components/customer-link-card';
import { TellCustomerButton } from '@/features/notices/components/tell-customer-button';
import { useClockValue } from '@/infrastructure/elapsed-time.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaffNames } from '@/infrastructure/session/directory.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useTimeRangeLabel } from '../hooks/appointment-labels.hook';
import { useAppointmentStatusChange } from '../hooks/appointment-status.hook';
import { APPOINTMENT_STATUS_APPEARANCE } from '../services/appointment-status';
import { CustomerRemindersSwitch, ReminderNotice } from './appointment-reminder';

export function AppointmentDetails({ appointment }: { appointment: WithId<Appointment> }): ReactNode {
  const { t } = useTranslation('appointments');
  const { formatDate, formatDuration } = useProjectFormatters();
  const staffName = useStaffNames().get(appointment.staffId);
  const timeRange = useTimeRangeLabel(appointment);
  const { changeStatus, pendingStatus, error } = useAppointmentStatusChange(appointment);
  const isUpcoming = useClockValue((now) => isStatusPremature({ ...appointment, status: 'done' }, now));
  const outcomes: AppointmentStatus[] = isUpcoming ? ['cancelled'] : ['done', 'no_show', 'cancelled'];
  const nextStatuses: AppointmentStatus[] = appointment.status === 'booked' ? outcomes : ['booked'];

  return (
    <>
      <CustomerLinkCard link={appointment} />
      <ReminderNotice appointment={appointment} />
      <RowGroup>
        {appointment.familyMember ? (
          <ListRow
            leading={<IconTile icon="people-outline" />}
            title={appointment.familyMember}
            subtitle={t('familyMember')}
          />
        ) : null}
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
      {appointment.note ? (
        <Card>
          <Text variant="secondary" color="textMuted">
            {t('note')}
          </Text>
          <Paragraph text={appointment.note} />
        </Card>
      ) : null}
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      {isUpcoming && <TellCustomerButton record={appointment} />}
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
      <CustomerRemindersSwitch customerId={appointment.customerId} />
    </>
  );
}
