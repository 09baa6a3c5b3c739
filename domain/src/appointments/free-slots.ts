import { addMinutes } from 'date-fns/addMinutes';
import { MINUTE_MS } from '../durations';
import type { MinuteRange } from '../projects/business-hours';
import {
  DEFAULT_APPOINTMENT_DURATION_MIN,
  getAppointmentEnd,
  occupiesSlot,
  type AppointmentSlot,
  type Booking,
} from './appointment';
import { CELL_DURATION_MIN, findCellRange, type CalendarCell, type CalendarDay } from './calendar-day';
import { listSlotWarnings, type SlotContext } from './slot-rules';
import { listWorkingRanges, type StaffSchedule } from './staff-schedule';

interface CellCriteria {
  staffId: string;
  /** The result of `listWorkingRanges` for the cell's day. */
  workingRanges: MinuteRange[];
  minDurationMin: number;
  /** Ordered by `start`. */
  appointments: Booking[];
}

interface DayCriteria extends SlotContext {
  staff: StaffSchedule & { id: string };
  durationMin: number;
}

/** The earliest free slot that starts in `cell`. The next appointment or the end of the shift may shorten it. */
export function findFreeSlot(
  cell: CalendarCell,
  { staffId, workingRanges, minDurationMin, appointments }: CellCriteria,
): AppointmentSlot | null {
  const range = findCellRange(cell.minute, workingRanges);
  if (!range) return null;
  let start = addMinutes(cell.start, Math.max(0, range.open - cell.minute));
  let end = addMinutes(cell.start, range.close - cell.minute);
  for (const appointment of appointments) {
    if (appointment.staffId !== staffId || !occupiesSlot(appointment)) continue;
    if (appointment.start >= addMinutes(start, minDurationMin)) {
      if (appointment.start < end) end = appointment.start;
      break;
    }
    const appointmentEnd = getAppointmentEnd(appointment);
    if (appointmentEnd > start) start = appointmentEnd;
  }
  const gapMin = Math.floor((+end - +start) / MINUTE_MS);
  if (gapMin < minDurationMin || start >= addMinutes(cell.start, CELL_DURATION_MIN)) return null;
  return { staffId, start, durationMin: Math.min(gapMin, Math.max(DEFAULT_APPOINTMENT_DURATION_MIN, minDurationMin)) };
}

/**
 * The upcoming slots of `day`, at most one per cell, that end within their shift and can be booked without a refusal or
 * a warning. `appointments` is ordered by `start`.
 */
export function listFreeSlots(day: CalendarDay, criteria: DayCriteria): AppointmentSlot[] {
  const { staff, schedule, durationMin, appointments, now } = criteria;
  const workingRanges = listWorkingRanges(day.date, staff, schedule);
  const cellCriteria = { staffId: staff.id, workingRanges, minDurationMin: durationMin, appointments };
  return day.cells
    .flatMap((cell) => findFreeSlot(cell, cellCriteria) ?? [])
    .map((slot) => ({ ...slot, durationMin }))
    .filter((slot) => slot.start >= now && listSlotWarnings(slot, criteria).length === 0);
}
