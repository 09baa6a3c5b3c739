import type { CustomerLink } from '../customers/customer-link';
import { MINUTE_MS } from '../durations';
import type { Revisioned } from '../operations/revision';
import { normalizeText } from '../text/normalize';

export const APPOINTMENT_STATUSES = ['booked', 'done', 'no_show', 'cancelled'] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

export const MIN_APPOINTMENT_DURATION_MIN = 5;
export const MAX_APPOINTMENT_DURATION_MIN = 240;
export const DEFAULT_APPOINTMENT_DURATION_MIN = 30;

/** A period of one staff member's time. */
export interface AppointmentSlot {
  staffId: string;
  start: Date;
  durationMin: number;
}

/** The person who is treated: the customer, or a family member for whom they book. */
export interface Patient {
  customerId: string;
  familyMember?: string;
}

export type ReminderState = 'sent' | 'confirmed' | 'change_requested' | 'unreachable' | 'opted_out';

export interface Reminder {
  state: ReminderState;
  /** The `start` to which it applies, in epoch milliseconds. */
  startMs: number;
  /** Both are null if no message was queued, so that a later run may still send one. */
  conversationId: string | null;
  messageId: string | null;
}

export interface Appointment extends AppointmentSlot, CustomerLink, Patient, Revisioned {
  projectId: string;
  service: string;
  status: AppointmentStatus;
  note?: string;
  /** A member confirmed that this slot ends after working hours, so it is not listed as one to move. */
  isOvertimeAccepted?: boolean;
  /** Whether `start` has changed since the appointment was booked. */
  isMoved?: boolean;
  /** The last `RecordDraft` that was saved into this appointment. */
  draftId?: string;
  /** Read it with `getCurrentReminder`. */
  reminder?: Reminder | null;
}

/** The fields of an appointment that determine availability. */
export type Booking = AppointmentSlot & Patient & Pick<Appointment, 'status'>;

export const SLOT_OCCUPYING_STATUSES: AppointmentStatus[] = ['booked', 'done'];

export function occupiesSlot({ status }: Pick<Appointment, 'status'>): boolean {
  return SLOT_OCCUPYING_STATUSES.includes(status);
}

/** True for `done` and `no_show` before `start`. */
export function isStatusPremature({ status, start }: Pick<Appointment, 'status' | 'start'>, now: Date): boolean {
  return (status === 'done' || status === 'no_show') && start > now;
}

export function isSameSlot(first: AppointmentSlot, second: AppointmentSlot): boolean {
  return first.staffId === second.staffId && +first.start === +second.start && first.durationMin === second.durationMin;
}

/** Ignores spelling variants, spaces and punctuation, so «د.عمر» equals «د. عُمر». */
export function isSamePersonName(first: string, second: string): boolean {
  const getKey = (name: string): string => normalizeText(name).replace(/[\s\p{P}]/gu, '');
  return getKey(first) === getKey(second);
}

export function isSamePatient(first: Patient, second: Patient): boolean {
  return (
    first.customerId === second.customerId && isSamePersonName(first.familyMember ?? '', second.familyMember ?? '')
  );
}

export function getAppointmentEnd({ start, durationMin }: Pick<AppointmentSlot, 'start' | 'durationMin'>): Date {
  return new Date(start.getTime() + durationMin * MINUTE_MS);
}

/** The exclusive lower bound for the `start` of an appointment that is still in progress at `instant`. */
export function getEarliestOverlappingStart(instant: Date): Date {
  return new Date(instant.getTime() - MAX_APPOINTMENT_DURATION_MIN * MINUTE_MS);
}
