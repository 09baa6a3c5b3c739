import {
  createCalendarDay,
  findCellRange,
  getCalendarDate,
  isClosedDay,
  listFreeSlots,
  listWorkingRanges,
  type AppointmentSlot,
  type Patient,
} from '@tafaddal/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { getAppointmentsQuery } from '@/features/appointments/services/appointments.service';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaff } from '@/infrastructure/session/directory.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useProject, useProjectScope } from '@/infrastructure/session/session.hook';

interface FreeTimesProps extends AppointmentSlot {
  /** The appointment being saved, whose own time counts as free. */
  appointmentId: string;
  patient: Patient;
  onSelect: (start: Date) => void;
}

/** The upcoming times on the day of `start` at which the staff member and `patient` are free for `durationMin`. */
export function FreeTimes({
  appointmentId,
  patient,
  staffId,
  start,
  durationMin,
  onSelect,
}: FreeTimesProps): ReactNode {
  const { t } = useTranslation('appointments');
  const { formatTime } = useProjectFormatters();
  const project = useProject();
  const [openedAt] = useState(() => new Date());
  const date = getCalendarDate(start, project);
  const day = useMemo(() => createCalendarDay(date, project), [date, project]);
  const { data } = useLiveQuery(getAppointmentsQuery(useProjectScope(), day));
  const staff = useStaff().data?.find(({ id }) => id === staffId);
  if (!data || !staff) return null;

  const appointments = data.filter(({ id }) => id !== appointmentId);
  const criteria = { schedule: project, staff, now: openedAt, patient, durationMin, appointments };
  const freeStarts = staff.bookable ? listFreeSlots(day, criteria).map((slot) => slot.start) : [];
  const workingRanges = listWorkingRanges(date, staff, project);

  function getEmptyHint(): string {
    if (isClosedDay(day)) return t('form.closedDay');
    return t(day.cells.some(({ minute }) => findCellRange(minute, workingRanges)) ? 'form.noFreeTimes' : 'form.dayOff');
  }

  return (
    <Field label={t('form.freeTimes')} hint={freeStarts.length === 0 ? getEmptyHint() : undefined}>
      <ChipRow wrap label={t('form.freeTimes')}>
        {freeStarts.map((freeStart) => (
          <Chip
            key={+freeStart}
            label={formatTime(freeStart)}
            isSelected={+freeStart === +start}
            onPress={() => onSelect(freeStart)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
