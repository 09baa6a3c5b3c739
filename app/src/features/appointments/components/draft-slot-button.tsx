import {
  createCalendarDay,
  fitsSchedule,
  getCalendarDate,
  isolateText,
  overlapsSlot,
  type AppointmentSlot,
} from '@tafaddal/domain';
import { useMemo, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useClockValue } from '@/infrastructure/elapsed-time.hook';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useStaff } from '@/infrastructure/session/directory.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useProject, useProjectScope } from '@/infrastructure/session/session.hook';
import { getAppointmentsQuery } from '../services/appointments.service';

/** Renders nothing once `slot` has passed or is no longer free. */
export function DraftSlotButton({ slot, onPress }: { slot: AppointmentSlot; onPress: () => void }): ReactNode {
  const { start, staffId } = slot;
  const project = useProject();
  const { formatDate, formatTime } = useProjectFormatters();
  const date = getCalendarDate(start, project);
  const day = useMemo(() => createCalendarDay(date, project), [date, project]);
  const { data: appointments = [] } = useLiveQuery(getAppointmentsQuery(useProjectScope(), day));
  const staff = useStaff().data?.find(({ id }) => id === staffId);
  const hasPassed = useClockValue((now) => start < now);
  const isTaken = appointments.some(
    (appointment) => appointment.staffId === staffId && overlapsSlot(appointment, slot),
  );
  if (hasPassed || isTaken || !staff?.bookable || !fitsSchedule(slot, staff, project)) return null;

  const labels = [formatDate(start, 'weekdayDayMonthShort'), formatTime(start), isolateText(staff.displayName)];
  return <Button testID="draft-slot" variant="secondary" size="compact" label={labels.join(' · ')} onPress={onPress} />;
}
