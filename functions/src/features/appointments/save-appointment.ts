import {
  isSameSlot,
  occupiesSlot,
  type Appointment,
  type AppointmentSlot,
  type AppointmentStatus,
  type ParsedOperationInput,
  type WithId,
} from '@tafaddal/domain';
import { prepareDraftClaim } from '@server/features/conversations/record-draft';
import { findCustomer } from '@server/features/customers/require-customer';
import { resolveCustomerLink } from '@server/features/customers/resolve-customer-link';
import { assertProjectType } from '@server/features/projects/assert-project-type';
import { APPOINTMENTS } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import type { MemberTransaction } from '@server/infrastructure/operations/context';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { validateAppointment } from './validate-appointment';

type AppointmentInput = Omit<ParsedOperationInput<'saveAppointment'>, 'projectId'>;

/** A cancelled or missed appointment that gets another slot is expected to take place. */
function getDefaultStatus(slot: AppointmentSlot, stored: Appointment | null): AppointmentStatus {
  return stored && (occupiesSlot(stored) || isSameSlot(stored, slot)) ? stored.status : 'booked';
}

/**
 * Validates a new appointment, or an edit if `appointmentId` exists. Requires a caller authorized for `appointments`.
 * Returns the function that writes it, to be called after the transaction's last read. Omitted fields are kept.
 */
export async function prepareAppointmentSave(
  context: MemberTransaction,
  input: AppointmentInput,
): Promise<() => WithId<Appointment>> {
  const { project, transaction } = context;
  const { staffId, service, start, durationMin, familyMember, note, acceptedWarnings } = input;
  assertProjectType(project, 'clinic');

  const ref = getDocumentRef(project.ref, APPOINTMENTS, input.appointmentId);
  const stored = input.appointmentId ? await readDocument(ref, transaction) : null;
  const changes = {
    ...(await resolveCustomerLink(context, input, stored)),
    staffId,
    service,
    start,
    durationMin,
    status: input.status ?? getDefaultStatus(input, stored),
    ...(familyMember !== undefined && { familyMember }),
    ...(note !== undefined && { note }),
  };
  const claimDraft = await prepareDraftClaim(context, input, stored);
  // After a merge, `stored.customerId` is the duplicate's until a task replaces it.
  const hasNewCustomer =
    stored !== null &&
    stored.customerId !== changes.customerId &&
    (await findCustomer(context, stored.customerId))?.id !== changes.customerId;
  const keepsOvertime = stored?.isOvertimeAccepted === true && isSameSlot(stored, input);
  const isOvertimeAccepted = keepsOvertime || acceptedWarnings?.includes('appointment_past_closing') === true;
  const fields = {
    ...reviseFields(stored, changes, input.expectedRevision),
    ...((isOvertimeAccepted || stored?.isOvertimeAccepted) && { isOvertimeAccepted }),
    ...(stored && +stored.start !== +start && { isMoved: true }),
    ...(hasNewCustomer && { isMoved: false, reminder: null }),
    ...(input.draftId && { draftId: input.draftId }),
    projectId: project.id,
  };
  const appointment = { ...stored, ...fields, id: ref.id };
  await validateAppointment(context, { ...appointment, appointmentId: ref.id, acceptedWarnings }, stored);

  return () => {
    transaction.set(ref, fields, { merge: true });
    claimDraft();
    return appointment;
  };
}

export const saveAppointment = defineMutation('saveAppointment', async (context) => {
  const writeAppointment = await prepareAppointmentSave(context, context.input);
  return { appointmentId: writeAppointment().id };
});
