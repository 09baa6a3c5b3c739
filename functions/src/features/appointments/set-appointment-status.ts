import type { ParsedOperationInput } from '@tafaddal/domain';
import { APPOINTMENTS } from '@server/infrastructure/firestore/collections';
import { requireDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { MemberTransaction } from '@server/infrastructure/operations/context';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { prepareAppointmentSave } from './save-appointment';

/** Takes the other fields from the stored document, so that a stale client cannot revert a colleague's move. */
export async function updateAppointmentStatus(
  context: MemberTransaction,
  input: Omit<ParsedOperationInput<'setAppointmentStatus'>, 'projectId'>,
): Promise<void> {
  const { project, transaction } = context;
  const appointment = await requireDocument(
    getDocumentRef(project.ref, APPOINTMENTS, input.appointmentId),
    transaction,
  );
  const writeAppointment = await prepareAppointmentSave(context, { ...appointment, ...input });
  writeAppointment();
}

export const setAppointmentStatus = defineMutation('setAppointmentStatus', (context) =>
  updateAppointmentStatus(context, context.input),
);
