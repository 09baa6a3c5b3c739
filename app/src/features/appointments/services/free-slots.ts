import { getAppointmentEnd, MINUTE_MS, type Appointment, type AppointmentSlot } from '@tafaddal/domain';
import type { CalendarCell } from './calendar-day';

export const DEFAULT_DURATION_MIN = 30;

export type Booking = AppointmentSlot & Pick<Appointment, 'status'>;

interface SlotCriteria {
  staffId: string;
  minDurationMin: number;
  /** Ordered by `start`. */
  appointments: Booking[];
}

/** The earliest free slot that starts in `cell`. It is shorter than the default if another appointment follows. */
export function findFreeSlot(
  { openPeriod }: CalendarCell,
  { staffId, minDurationMin, appointments }: SlotCriteria,
): AppointmentSlot | null {
  if (!openPeriod) return null;
  let { start } = openPeriod;
  let durationMin = Math.max(DEFAULT_DURATION_MIN, minDurationMin);
  for (const appointment of appointments) {
    if (appointment.staffId !== staffId || appointment.status === 'cancelled') continue;
    const gapMin = Math.floor((+appointment.start - +start) / MINUTE_MS);
    if (gapMin >= minDurationMin) {
      durationMin = Math.min(durationMin, gapMin);
      break;
    }
    const end = getAppointmentEnd(appointment);
    if (end > start) start = end;
  }
  return start < openPeriod.end ? { staffId, start, durationMin } : null;
}
