import { MINUTE_MS } from '../durations';
import { getWallClockMinute, isWithinBusinessHours, type Schedule } from '../projects/business-hours';
import { getLocalDate } from '../projects/local-date';
import {
  getAppointmentEnd,
  isSamePatient,
  occupiesSlot,
  type AppointmentSlot,
  type Booking,
  type Patient,
} from './appointment';
import { listWorkingRanges, type StaffSchedule } from './staff-schedule';

/** A walk-in is entered a few minutes after the visit starts. */
const PAST_START_TOLERANCE_MIN = 5;
const OVERTIME_TOLERANCE_MIN = 15;

/** Unusual bookings, which a member may confirm. Each is also the reason of the refusal that asks for that. */
export const SLOT_WARNINGS = ['appointment_in_past', 'patient_double_booked', 'appointment_past_closing'] as const;
export type SlotWarning = (typeof SLOT_WARNINGS)[number];

export interface SlotContext {
  schedule: Schedule;
  staff: StaffSchedule;
  now: Date;
  patient?: Patient;
  /** The appointments around the slot, without the one that is being moved. */
  appointments: Booking[];
}

/** Minutes from the end of the shift in which `slot` starts to the end of `slot`; null if it starts in no shift. */
function getOvertimeMin(slot: AppointmentSlot, staff: StaffSchedule, schedule: Schedule): number | null {
  const { timezone } = schedule;
  const date = getLocalDate(slot.start, timezone);
  const minute = getWallClockMinute(slot.start, date, timezone);
  const range = listWorkingRanges(date, staff, schedule).find(({ open, close }) => open <= minute && minute < close);
  return range ? getWallClockMinute(getAppointmentEnd(slot), date, timezone) - range.close : null;
}

export function findScheduleRefusal(
  slot: AppointmentSlot,
  staff: StaffSchedule,
  schedule: Schedule,
): 'outside_business_hours' | 'staff_unavailable' | null {
  if (!isWithinBusinessHours(slot.start, schedule)) return 'outside_business_hours';
  return getOvertimeMin(slot, staff, schedule) === null ? 'staff_unavailable' : null;
}

/** True if `slot` starts in a shift of `staff`, and ends at most `OVERTIME_TOLERANCE_MIN` after it. */
export function fitsSchedule(slot: AppointmentSlot, staff: StaffSchedule, schedule: Schedule): boolean {
  return (getOvertimeMin(slot, staff, schedule) ?? Infinity) <= OVERTIME_TOLERANCE_MIN;
}

/** True if `booking` occupies part of the time of `slot`, with any staff member. */
export function overlapsSlot(booking: Booking, slot: AppointmentSlot): boolean {
  return occupiesSlot(booking) && booking.start < getAppointmentEnd(slot) && getAppointmentEnd(booking) > slot.start;
}

export function listSlotWarnings(
  slot: AppointmentSlot,
  { schedule, staff, now, patient, appointments }: SlotContext,
): SlotWarning[] {
  const conditions: Record<SlotWarning, boolean> = {
    appointment_in_past: +now - +slot.start > PAST_START_TOLERANCE_MIN * MINUTE_MS,
    patient_double_booked: appointments.some(
      (booking) => patient && overlapsSlot(booking, slot) && isSamePatient(booking, patient),
    ),
    appointment_past_closing: !fitsSchedule(slot, staff, schedule),
  };
  return SLOT_WARNINGS.filter((warning) => conditions[warning]);
}
