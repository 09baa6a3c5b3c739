import {
  isSamePatient,
  isSameSlot,
  isStatusPremature,
  occupiesSlot,
  OperationError,
  type Booking,
  type SlotWarning,
} from '@tafaddal/domain';
import type { MemberTransaction } from '@server/infrastructure/operations/context';
import { assertNoOverlap, assertSlotBookable, readSlotWarnings, requireStaff, type SlotRequest } from './availability';

type BookingRequest = Booking & SlotRequest & { acceptedWarnings?: SlotWarning[] };

function assertStatusAllowed(request: BookingRequest, stored: Booking | null, now: Date): void {
  const { appointmentId, status, start } = request;
  if (stored && stored.status !== 'booked' && status !== 'booked' && !isSameSlot(stored, request)) {
    throw new OperationError(
      'appointment_not_booked',
      `appointmentId=${appointmentId} cannot move with status=${status}`,
    );
  }
  if (status !== stored?.status && isStatusPremature(request, now)) {
    throw new OperationError(
      'appointment_not_started',
      `status=${status} is invalid before start=${start.toISOString()}`,
    );
  }
}

/** Checks only what differs from `stored`, so later changes to the hours or staff block no status change or note. */
export async function validateAppointment(
  context: MemberTransaction,
  request: BookingRequest,
  stored: Booking | null,
): Promise<void> {
  const { status, start, acceptedWarnings } = request;
  assertStatusAllowed(request, stored, context.now);
  const isNewSlot = !stored || !isSameSlot(stored, request);
  const acquiresSlot = occupiesSlot(request) && (isNewSlot || !occupiesSlot(stored));
  const isNewPatient = !stored || !isSamePatient(stored, request);
  if (!isNewSlot && !acquiresSlot && !isNewPatient) return;

  const staff = await requireStaff(context, request.staffId);
  const checksSchedule = isNewSlot || (stored.status === 'cancelled' && status === 'booked');
  if (checksSchedule) assertSlotBookable(context, request, staff);
  if (acquiresSlot) await assertNoOverlap(context, request);
  if (!acceptedWarnings || !occupiesSlot(request)) return;

  const isApplicable: Record<SlotWarning, boolean> = {
    appointment_in_past: !stored || +stored.start !== +start || (isNewSlot && !occupiesSlot(stored)),
    patient_double_booked: true,
    appointment_past_closing: checksSchedule,
  };
  const warnings = await readSlotWarnings(context, request, staff);
  const warning = warnings.find((candidate) => isApplicable[candidate] && !acceptedWarnings.includes(candidate));
  if (warning) {
    throw new OperationError(warning, `start=${start.toISOString()} requires ${warning} in acceptedWarnings`);
  }
}
