import type { Appointment } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryState } from '@/components/ui/query-state';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useAffectedAppointments, type AffectedAppointmentsResult } from '../hooks/affected-appointments.hook';
import { useAppointmentSummary, usePatientTitle } from '../hooks/appointment-labels.hook';
import { AppointmentDetailsSheet } from './appointment-details-sheet';

/** A row leaves the list when it is moved or cancelled, which reveals the next. */
const MAX_ROW_COUNT = 30;

function AffectedRow({ appointment, onPress }: { appointment: Appointment; onPress: () => void }): ReactNode {
  const { formatDate, formatList, formatTime } = useProjectFormatters();
  const { start } = appointment;
  return (
    <ListRow
      testID="affected-appointment"
      title={usePatientTitle(appointment)}
      subtitle={useAppointmentSummary(appointment)}
      leading={<IconTile icon="calendar-outline" tone="warning" />}
      hasChevron
      onPress={onPress}
    >
      <Text variant="secondary">{formatList([formatDate(start, 'weekdayDayMonth'), formatTime(start)])}</Text>
    </ListRow>
  );
}

function AffectedList({ data: appointments = [], checkedUntil }: AffectedAppointmentsResult): ReactNode {
  const { t } = useTranslation('appointments');
  const { formatDate } = useProjectFormatters();
  const [appointmentId, setAppointmentId] = useState<string | null>(null);
  return (
    <>
      {appointments.length > 0 && (
        <Section
          title={t('affected.title', { affectedCount: appointments.length })}
          description={t('affected.description')}
        >
          <RowGroup>
            {appointments.slice(0, MAX_ROW_COUNT).map((appointment) => (
              <AffectedRow
                key={appointment.id}
                appointment={appointment}
                onPress={() => setAppointmentId(appointment.id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {checkedUntil && <Notice message={t('affected.checkedUntil', { date: formatDate(checkedUntil) })} />}
      {appointmentId && (
        <AppointmentDetailsSheet appointmentId={appointmentId} onClose={() => setAppointmentId(null)} />
      )}
    </>
  );
}

/** For a screen that edits hours or time off. Renders nothing while no appointment is affected. */
export function AffectedAppointments(): ReactNode {
  const { t } = useTranslation(['appointments', 'common']);
  const result = useAffectedAppointments();
  if (!result.error) return <AffectedList {...result} />;
  return (
    <Notice
      tone="danger"
      message={t('affected.loadFailed')}
      action={{ label: t('common:actions.retry'), onPress: () => result.refetch() }}
    />
  );
}

export function AffectedAppointmentsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('appointments');
  const result = useAffectedAppointments();
  return (
    <Sheet title={t('affected.sheetTitle')} onClose={onClose}>
      <QueryState query={result}>
        {({ length }) =>
          length === 0 && (
            <EmptyState icon="checkmark" title={t('affected.emptyTitle')} message={t('affected.emptyMessage')} />
          )
        }
      </QueryState>
      <AffectedList {...result} />
    </Sheet>
  );
}
