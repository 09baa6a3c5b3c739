import { useNavigation } from '@react-navigation/native';
import { findHoursException, findNextOpenStart, isolateText } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import type { CalendarData } from '@/features/appointments/hooks/calendar-data.hook';
import type { CalendarRange } from '@/features/appointments/hooks/calendar-range.hook';
import { listAffectedAppointments } from '@/features/appointments/services/affected-appointments';
import { listRows } from '@/features/appointments/services/calendar-layout';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useHasAccess, useProject } from '@/infrastructure/session/session.hook';
import type { CalendarFilter } from './calendar-filters';
import { CalendarView } from './calendar-view';
import type { CalendarViewProps } from './week-agenda';

function ClosedState({ range }: { range: CalendarRange }): ReactNode {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const canEditHours = useHasAccess('settings');
  const nextOpenStart = findNextOpenStart(range.period.end, useProject());
  if (nextOpenStart) {
    return (
      <EmptyState
        icon="moon-outline"
        tone="neutral"
        title={t('closed.title')}
        message={t('closed.message')}
        action={{ label: t('closed.action'), onPress: () => range.showInstant(nextOpenStart) }}
      />
    );
  }
  const editHoursAction = { label: t('noHours.action'), onPress: () => navigation.navigate('BusinessSettings') };
  return (
    <EmptyState
      icon="time-outline"
      title={t('noHours.title')}
      message={t(canEditHours ? 'noHours.message' : 'noHours.askOwner')}
      action={canEditHours ? editHoursAction : undefined}
    />
  );
}

function HoursExceptionBanner({ range }: { range: CalendarRange }): ReactNode {
  const { t } = useTranslation('appointments');
  const { formatList } = useFormatters();
  const project = useProject();
  const names = new Set(range.days.flatMap(({ date }) => findHoursException(date, project)?.name ?? []));
  if (names.size === 0) return null;
  const message = t('calendar.hoursExceptions', { names: formatList([...names].map(isolateText)) });
  return <Notice variant="banner" icon="calendar-outline" message={message} />;
}

interface CalendarBodyProps extends Omit<CalendarViewProps, 'appointments'> {
  data: CalendarData;
  filter: CalendarFilter;
  onManageStaff: () => void;
  onReviewAffected: () => void;
}

export function CalendarBody({
  data,
  filter,
  range,
  onManageStaff,
  onReviewAffected,
  ...props
}: CalendarBodyProps): ReactNode {
  const { t } = useTranslation('appointments');
  const staff = data.staff.filter(({ id }) => filter.staffId === null || id === filter.staffId);
  const appointments = data.appointments.filter(
    ({ staffId, status }) =>
      (filter.staffId === null || staffId === filter.staffId) && (filter.includesCancelled || status !== 'cancelled'),
  );
  const affectedCount = listAffectedAppointments(data, useProject(), range.now).length;
  const rows = listRows(range.days, appointments);

  return (
    <>
      {data.isTruncated && <Notice variant="banner" tone="warning" message={t('calendar.truncated')} />}
      {!data.staff.some(({ bookable }) => bookable) && (
        <Notice
          variant="banner"
          tone="warning"
          message={t('staff.noneBookable')}
          action={{ label: t('staff.manage'), onPress: onManageStaff }}
        />
      )}
      <HoursExceptionBanner range={range} />
      {affectedCount > 0 && (
        <Notice
          variant="banner"
          tone="warning"
          message={t('affected.title', { affectedCount })}
          action={{ label: t('affected.review'), onPress: onReviewAffected }}
        />
      )}
      {rows.length === 0 ? (
        <ClosedState range={range} />
      ) : (
        <CalendarView
          key={`${range.view}:${+range.period.start}`}
          {...props}
          range={range}
          rows={rows}
          staff={staff}
          appointments={appointments}
        />
      )}
    </>
  );
}
