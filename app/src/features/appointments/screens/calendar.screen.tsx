import type { AppointmentSlot } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/button';
import { IconButton } from '../../../components/ui/icon-button';
import { QueryState } from '../../../components/ui/query-state';
import { Screen } from '../../../components/ui/screen';
import { useProject } from '../../../infrastructure/session/session.hook';
import { TabHeader } from '../../../navigation/components/tab-header';
import type { TabScreenProps } from '../../../navigation/routes';
import { AppointmentDetailsSheet } from '../components/appointment-details-sheet';
import { AppointmentSheet } from '../components/appointment-sheet';
import { CalendarBody } from '../components/calendar/calendar-body';
import { CalendarFilters, type CalendarFilter } from '../components/calendar/calendar-filters';
import { CalendarToolbar } from '../components/calendar/calendar-toolbar';
import { StaffSheet } from '../components/staff/staff-sheet';
import { useCalendarData } from '../hooks/calendar-data.hook';
import { useCalendarRange } from '../hooks/calendar-range.hook';
import { findNextOpenStart } from '../services/calendar-day';

export function CalendarScreen({ navigation, route }: TabScreenProps<'Calendar'>): ReactNode {
  const { t } = useTranslation(['appointments', 'navigation']);
  const openAppointmentId = route.params?.appointmentId;
  const project = useProject();
  const range = useCalendarRange();
  const { query, staff } = useCalendarData(range.period);
  const [selectedFilter, setSelectedFilter] = useState<CalendarFilter>({ staffId: null, includesCancelled: false });
  const [newSlot, setNewSlot] = useState<Partial<AppointmentSlot> | null>(null);
  const [isManagingStaff, setIsManagingStaff] = useState(false);
  // A staff member who is not bookable is listed only in a period in which they have appointments.
  const selectedStaffId = staff.find(({ id }) => id === selectedFilter.staffId)?.id;
  const filter = { ...selectedFilter, staffId: selectedStaffId ?? null };

  function createAppointment(): void {
    const { now, period } = range;
    const earliestStart = now >= period.start && now < period.end ? now : period.start;
    setNewSlot({ staffId: selectedStaffId, start: findNextOpenStart(earliestStart, project) ?? undefined });
  }

  return (
    <Screen
      layout="fill"
      header={
        <TabHeader
          title={t('navigation:titles.Calendar')}
          actions={
            <>
              <Button
                size="compact"
                icon="add"
                label={t('book')}
                accessibilityLabel={t('newAppointment')}
                onPress={createAppointment}
              />
              <IconButton icon="people-outline" label={t('staff.title')} onPress={() => setIsManagingStaff(true)} />
            </>
          }
        />
      }
    >
      <CalendarToolbar range={range}>
        <CalendarFilters
          staff={staff}
          appointments={query.data?.appointments ?? []}
          filter={filter}
          onChange={setSelectedFilter}
        />
      </CalendarToolbar>
      <QueryState query={query}>
        {(data) => (
          <CalendarBody
            data={data}
            filter={filter}
            range={range}
            openAppointmentId={openAppointmentId}
            onOpen={(appointmentId) => navigation.setParams({ appointmentId })}
            onBook={setNewSlot}
            onManageStaff={() => setIsManagingStaff(true)}
          />
        )}
      </QueryState>
      {newSlot && <AppointmentSheet slot={newSlot} onSaved={range.showInstant} onClose={() => setNewSlot(null)} />}
      {openAppointmentId ? (
        <AppointmentDetailsSheet
          appointmentId={openAppointmentId}
          onClose={() => navigation.setParams({ appointmentId: undefined })}
        />
      ) : null}
      {isManagingStaff && <StaffSheet onClose={() => setIsManagingStaff(false)} />}
    </Screen>
  );
}
