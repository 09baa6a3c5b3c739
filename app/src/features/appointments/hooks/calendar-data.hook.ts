import type { Appointment, CalendarPeriod, Staff, WithId } from '@tafaddal/domain';
import type { QueryResult } from '@/components/ui/query-state';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useStaff } from '@/infrastructure/session/directory.hook';
import { useProjectScope } from '@/infrastructure/session/session.hook';
import { sortStaffByName } from '@/infrastructure/session/staff-order';
import { getAppointmentsQuery, PERIOD_APPOINTMENT_LIMIT } from '../services/appointments.service';
import { overlapsPeriod } from '../services/calendar-layout';

export interface CalendarData {
  /** Ordered by `start`. */
  appointments: WithId<Appointment>[];
  /** Everyone who is bookable or has one of `appointments`. */
  staff: WithId<Staff>[];
  /** True if the query reached its limit, so that later appointments may be missing. */
  isTruncated: boolean;
}

/** `staff` is also returned while the appointments load, so that the filter chips stay mounted. */
export function useCalendarData(period: CalendarPeriod): { query: QueryResult<CalendarData>; staff: WithId<Staff>[] } {
  const appointmentsQuery = useLiveQuery(getAppointmentsQuery(useProjectScope(), period));
  const staffQuery = useStaff();
  const appointments = appointmentsQuery.data?.filter((appointment) => overlapsPeriod(appointment, period)) ?? [];
  const bookedStaffIds = new Set(appointments.map(({ staffId }) => staffId));
  const staff = sortStaffByName(
    staffQuery.data?.filter(({ id, bookable }) => bookable || bookedStaffIds.has(id)) ?? [],
  );
  const isTruncated = appointmentsQuery.data?.length === PERIOD_APPOINTMENT_LIMIT;

  return {
    staff,
    query: {
      data: appointmentsQuery.data && staffQuery.data && { appointments, staff, isTruncated },
      error: appointmentsQuery.error ?? staffQuery.error,
      refetch: () => Promise.all([appointmentsQuery.refetch(), staffQuery.refetch()]),
    },
  };
}
