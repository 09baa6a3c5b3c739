import { useNavigation, useRoute } from '@react-navigation/native';
import {
  addLocalDays,
  createCalendarDay,
  getCalendarDate,
  MINUTE_MS,
  type CalendarDay,
  type CalendarPeriod,
  type LocalDate,
} from '@tafaddal/domain';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { useEffect, useEffectEvent, useMemo } from 'react';
import * as z from 'zod';
import { useClockValue } from '@/infrastructure/elapsed-time.hook';
import { getProjectDocument } from '@/infrastructure/firestore/collections';
import { useLiveDocument } from '@/infrastructure/firestore/live-query.hook';
import { useProject, useProjectScope } from '@/infrastructure/session/session.hook';
import type { TabScreenProps } from '@/navigation/routes';
import { listWeekDates } from '../services/week-dates';

const dateParameterSchema = z.iso.date().startsWith('20');

type CalendarView = 'day' | 'week';

export interface CalendarRange {
  view: CalendarView;
  date: LocalDate;
  days: CalendarDay[];
  period: CalendarPeriod;
  now: Date;
  today: LocalDate;
  showView: (view: CalendarView) => void;
  /** Undefined follows the current day. */
  showDate: (date: LocalDate | undefined) => void;
  showDay: (date: LocalDate) => void;
  showAdjacentPeriod: (step: 1 | -1) => void;
  showInstant: (instant: Date) => void;
}

/** The visible days. They are route parameters, and follow the appointment that the route opens. */
export function useCalendarRange(): CalendarRange {
  const navigation = useNavigation<TabScreenProps<'Calendar'>['navigation']>();
  const { params = {} } = useRoute<TabScreenProps<'Calendar'>['route']>();
  const project = useProject();
  const scope = useProjectScope();
  const now = new Date(useClockValue((instant) => +instant - (+instant % MINUTE_MS)));
  const today = getCalendarDate(now, project);
  const date = dateParameterSchema.safeParse(params.date).data ?? today;
  const view = params.view === 'week' ? 'week' : 'day';
  const days = useMemo(
    () => (view === 'week' ? listWeekDates(date) : [date]).map((dayDate) => createCalendarDay(dayDate, project)),
    [view, date, project],
  );

  function showInstant(instant: Date): void {
    const targetDate = getCalendarDate(instant, project);
    if (!days.some((day) => day.date === targetDate)) navigation.setParams({ date: targetDate });
  }

  const { data: openAppointment } = useLiveDocument(
    params.appointmentId ? getProjectDocument(scope, 'appointments', params.appointmentId) : null,
  );
  const showOpenAppointment = useEffectEvent(showInstant);
  useEffect(() => {
    if (openAppointment) showOpenAppointment(openAppointment.start);
  }, [openAppointment]);

  return {
    view,
    date,
    days,
    period: { start: min(days.map(({ start }) => start)), end: max(days.map(({ end }) => end)) },
    now,
    today,
    showView: (nextView) => navigation.setParams({ view: nextView }),
    showDate: (nextDate) => navigation.setParams({ date: nextDate }),
    showDay: (nextDate) => navigation.setParams({ date: nextDate, view: 'day' }),
    showAdjacentPeriod: (step) => navigation.setParams({ date: addLocalDays(date, step * days.length) }),
    showInstant,
  };
}
