import type { AppointmentSlot } from '@tafaddal/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { getAppointmentsQuery } from '@/features/appointments/services/appointments.service';
import { createCalendarDay, getCalendarDate, isClosedDay } from '@/features/appointments/services/calendar-day';
import { findFreeSlot } from '@/features/appointments/services/free-slots';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useProject, useProjectScope } from '@/infrastructure/session/session.hook';

interface FreeTimesProps extends AppointmentSlot {
  /** The appointment being saved, whose own time counts as free. */
  appointmentId: string;
  onSelect: (start: Date) => void;
}

/** The upcoming times on the day of `start` at which the staff member is free for `durationMin`. */
export function FreeTimes({ appointmentId, staffId, start, durationMin, onSelect }: FreeTimesProps): ReactNode {
  const { t } = useTranslation('appointments');
  const { formatTime } = useProjectFormatters();
  const project = useProject();
  const [openedAt] = useState(() => new Date());
  const date = getCalendarDate(start, project);
  const day = useMemo(() => createCalendarDay(date, project), [date, project]);
  const { data } = useLiveQuery(getAppointmentsQuery(useProjectScope(), day));
  if (!data) return null;

  const appointments = data.filter(({ id }) => id !== appointmentId);
  const freeStarts = day.cells
    .flatMap((cell) => findFreeSlot(cell, { staffId, minDurationMin: durationMin, appointments })?.start ?? [])
    .filter((freeStart) => freeStart >= openedAt);

  return (
    <Field
      label={t('form.freeTimes')}
      hint={freeStarts.length === 0 ? t(isClosedDay(day) ? 'form.closedDay' : 'form.noFreeTimes') : undefined}
    >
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
