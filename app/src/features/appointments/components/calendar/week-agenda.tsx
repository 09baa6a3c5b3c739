import { FlashList } from '@shopify/flash-list';
import {
  findDefaultStart,
  type Appointment,
  type AppointmentSlot,
  type CalendarDay,
  type WithId,
} from '@tafaddal/domain';
import type { ReactNode } from 'react';
import type { CalendarRange } from '@/features/appointments/hooks/calendar-range.hook';
import { useStaffColorNames } from '@/features/appointments/hooks/staff-colors.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { AgendaDayHeader, AgendaRow } from './agenda-rows';

type AgendaItem =
  | { type: 'day'; id: string; day: CalendarDay; appointmentCount: number }
  | { type: 'appointment'; id: string; appointment: Appointment };

export interface CalendarViewProps {
  range: CalendarRange;
  /** Ordered by `start`. */
  appointments: WithId<Appointment>[];
  selectedAppointmentId: string | undefined;
  onOpen: (appointmentId: string) => void;
  onBook: (slot: Partial<AppointmentSlot>) => void;
}

/** The week as a list, for a screen on which the grid's blocks would be too narrow. */
export function WeekAgenda({
  range,
  appointments,
  selectedAppointmentId,
  onOpen,
  onBook,
}: CalendarViewProps): ReactNode {
  const project = useProject();
  const colorNames = useStaffColorNames();
  const items = range.days.flatMap((day): AgendaItem[] => {
    const dayItems = appointments
      .filter(({ start }) => start >= day.start && start < day.end)
      .map((appointment): AgendaItem => ({ type: 'appointment', id: appointment.id, appointment }));
    return [{ type: 'day', id: day.date, day, appointmentCount: dayItems.length }, ...dayItems];
  });
  const todayIndex = items.findIndex(({ id }) => id === range.today);

  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      initialScrollIndex={todayIndex > 0 ? todayIndex : undefined}
      renderItem={({ item }) =>
        item.type === 'day' ? (
          <AgendaDayHeader
            day={item.day}
            isToday={item.day.date === range.today}
            appointmentCount={item.appointmentCount}
            onOpen={() => range.showDay(item.day.date)}
            onBook={() => onBook({ start: findDefaultStart(item.day, range.now, project) })}
          />
        ) : (
          <AgendaRow
            appointment={item.appointment}
            colorName={colorNames.get(item.appointment.staffId)}
            isSelected={item.id === selectedAppointmentId}
            onOpen={() => onOpen(item.id)}
          />
        )
      }
    />
  );
}
