import { getLocalDate, getLocalInstant, type Appointment, type WithId } from '@tafaddal/domain';
import { useMemo, useState } from 'react';
import type { QueryResult } from '@/components/ui/query-state';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useStaff } from '@/infrastructure/session/directory.hook';
import { useProject, useProjectScope } from '@/infrastructure/session/session.hook';
import { listAffectedAppointments } from '../services/affected-appointments';
import { getAppointmentsSinceQuery, PERIOD_APPOINTMENT_LIMIT } from '../services/appointments.service';

export interface AffectedAppointmentsResult extends QueryResult<WithId<Appointment>[]> {
  /** The start of the last appointment that was checked, if the query reached its limit. */
  checkedUntil: Date | undefined;
}

export function useAffectedAppointments(): AffectedAppointmentsResult {
  const project = useProject();
  const [now] = useState(() => new Date());
  const todayStart = getLocalInstant(getLocalDate(now, project.timezone), project.timezone);
  const { data: appointments, error, refetch } = useLiveQuery(getAppointmentsSinceQuery(useProjectScope(), todayStart));
  const { data: staff } = useStaff();
  const data = useMemo(
    () => appointments && staff && listAffectedAppointments({ appointments, staff }, project, now),
    [appointments, staff, project, now],
  );
  return { data, error, refetch, checkedUntil: appointments?.[PERIOD_APPOINTMENT_LIMIT - 1]?.start };
}
