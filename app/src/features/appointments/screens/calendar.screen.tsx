import { findDefaultStart, type AppointmentSlot } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { AddButton } from '@/components/ui/add-button';
import { IconButton } from '@/components/ui/icon-button';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { TabHeader } from '@/navigation/components/tab-header';
import type { TabScreenProps } from '@/navigation/routes';
import { AffectedAppointmentsSheet } from '../components/affected-appointments';
import { AppointmentDetailsSheet } from '../components/appointment-details-sheet';
import { AppointmentSearch } from '../components/appointment-search';
import { AppointmentSheet } from '../components/appointment-sheet';
import { CalendarBody } from '../components/calendar/calendar-body';
import type { CalendarFilter } from '../components/calendar/calendar-filters';
import { CalendarToolbar } from '../components/calendar/calendar-toolbar';
import { SwipePager } from '../components/calendar/swipe-pager';
import { StaffSheet } from '../components/staff/staff-sheet';
import { useCalendarData } from '../hooks/calendar-data.hook';
import { useCalendarRange } from '../hooks/calendar-range.hook';

export function CalendarScreen({ navigation, route }: TabScreenProps<'Calendar'>): ReactNode {
  const { t } = useTranslation(['appointments', 'navigation']);
  const openAppointmentId = route.params?.appointmentId;
  const project = useProject();
  const range = useCalendarRange();
  const { query, staff } = useCalendarData(range.period);
  const [selectedFilter, setSelectedFilter] = useState<CalendarFilter>({ staffId: null, includesCancelled: false });
  const [newSlot, setNewSlot] = useState<Partial<AppointmentSlot> | null>(null);
  const [lastAppointmentId, setLastAppointmentId] = useState<string>();
  const [openSheet, setOpenSheet] = useState<'staff' | 'search' | 'affected' | null>(null);
  // A staff member who is not bookable is listed only in a period in which they have appointments.
  const selectedStaffId = staff.find(({ id }) => id === selectedFilter.staffId)?.id;
  const filter = { ...selectedFilter, staffId: selectedStaffId ?? null };

  function startBooking(slot: Partial<AppointmentSlot>): void {
    setNewSlot({ staffId: selectedStaffId, ...slot });
  }

  function openAppointment(appointmentId: string): void {
    setLastAppointmentId(appointmentId);
    navigation.setParams({ appointmentId });
  }

  function showSavedAppointment(appointmentId: string, start: Date): void {
    setLastAppointmentId(appointmentId);
    range.showInstant(start);
  }

  return (
    <Screen
      layout="fill"
      header={
        <TabHeader
          title={t('navigation:titles.Calendar')}
          actions={
            <>
              <IconButton icon="search" label={t('search')} onPress={() => setOpenSheet('search')} />
              <IconButton icon="people-outline" label={t('staff.title')} onPress={() => setOpenSheet('staff')} />
              <AddButton
                label={t('newAppointment')}
                onPress={() => startBooking({ start: findDefaultStart(range.period, range.now, project) })}
              />
            </>
          }
        />
      }
    >
      <CalendarToolbar
        range={range}
        staff={staff}
        appointments={query.data?.appointments ?? []}
        filter={filter}
        onChange={setSelectedFilter}
      />
      <SwipePager onSwipe={range.showAdjacentPeriod}>
        <QueryState query={query}>
          {(data) => (
            <CalendarBody
              data={data}
              filter={filter}
              range={range}
              selectedAppointmentId={openAppointmentId ?? lastAppointmentId}
              onOpen={openAppointment}
              onBook={startBooking}
              onManageStaff={() => setOpenSheet('staff')}
              onReviewAffected={() => setOpenSheet('affected')}
            />
          )}
        </QueryState>
      </SwipePager>
      {newSlot && (
        <AppointmentSheet initialValues={newSlot} onSaved={showSavedAppointment} onClose={() => setNewSlot(null)} />
      )}
      {openAppointmentId ? (
        <AppointmentDetailsSheet
          appointmentId={openAppointmentId}
          onClose={() => navigation.setParams({ appointmentId: undefined })}
        />
      ) : null}
      {openSheet === 'staff' && <StaffSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'search' && <AppointmentSearch onClose={() => setOpenSheet(null)} />}
      {openSheet === 'affected' && <AffectedAppointmentsSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}
