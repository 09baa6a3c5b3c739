import type { CustomerLink } from '../customers/customer-link';
import { MINUTE_MS } from '../durations';
import type { Revisioned } from '../operations/revision';

export const APPOINTMENT_STATUSES = ['booked', 'done', 'no_show', 'cancelled'] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

export const MIN_APPOINTMENT_DURATION_MIN = 5;
export const MAX_APPOINTMENT_DURATION_MIN = 240;

/** A period of one staff member's time. */
export interface AppointmentSlot {
  staffId: string;
  start: Date;
  durationMin: number;
}

export interface Appointment extends AppointmentSlot, CustomerLink, Revisioned {
  projectId: string;
  service: string;
  status: AppointmentStatus;
}

export function getAppointmentEnd({ start, durationMin }: Pick<AppointmentSlot, 'start' | 'durationMin'>): Date {
  return new Date(start.getTime() + durationMin * MINUTE_MS);
}

/** The exclusive lower bound for the `start` of an appointment that is still in progress at `instant`. */
export function getEarliestOverlappingStart(instant: Date): Date {
  return new Date(instant.getTime() - MAX_APPOINTMENT_DURATION_MIN * MINUTE_MS);
}
