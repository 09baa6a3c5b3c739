import type { Appointment, AppointmentSlot, AppointmentStatus, ParsedOperationInput } from '@tafaddal/domain';
import { resolveCustomerLink } from '@server/features/customers/resolve-customer-link';
import { assertProjectType } from '@server/features/projects/assert-project-type';
import { APPOINTMENTS } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import type { MemberTransaction } from '@server/infrastructure/operations/context';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { assertNoOverlap, assertSlotAvailable, assertSlotBookable } from './availability';

type AppointmentInput = Omit<ParsedOperationInput<'saveAppointment'>, 'projectId'>;

function isSameSlot(first: AppointmentSlot, second: AppointmentSlot): boolean {
  return first.staffId === second.staffId && +first.start === +second.start && first.durationMin === second.durationMin;
}

/** A slot that is already held is not checked again, so later changes to the hours or staff block no status change. */
async function validateSlotChange(
  context: MemberTransaction,
  request: AppointmentInput & { status: AppointmentStatus },
  storedAppointment: Appointment | null,
): Promise<void> {
  const { status } = request;
  if (!storedAppointment || !isSameSlot(storedAppointment, request)) {
    return status === 'cancelled' ? assertSlotBookable(context, request) : assertSlotAvailable(context, request);
  }
  if (storedAppointment.status === 'cancelled' && status !== 'cancelled') {
    return status === 'booked' ? assertSlotAvailable(context, request) : assertNoOverlap(context, request);
  }
}

/**
 * Creates the appointment, or updates it if `appointmentId` exists. Requires a caller authorized for `appointments`.
 * Reads and then writes, so it must follow the transaction's other reads.
 */
export async function bookAppointment(
  context: MemberTransaction,
  input: AppointmentInput,
): Promise<{ appointmentId: string }> {
  const { project, transaction } = context;
  const { staffId, service, start, durationMin } = input;
  assertProjectType(project, 'clinic');

  const ref = getDocumentRef(project.ref, APPOINTMENTS, input.appointmentId);
  const storedAppointment = input.appointmentId ? await readDocument(ref, transaction) : null;
  const status = input.status ?? storedAppointment?.status ?? 'booked';
  const customerLink = await resolveCustomerLink(context, input, storedAppointment);
  const changes = { ...customerLink, staffId, service, start, durationMin, status };
  const fields = reviseFields(storedAppointment, changes, input.expectedRevision);
  await validateSlotChange(context, { ...input, status }, storedAppointment);

  transaction.set(ref, { ...fields, projectId: project.id });
  return { appointmentId: ref.id };
}

export const saveAppointment = defineMutation('saveAppointment', (context) => bookAppointment(context, context.input));
