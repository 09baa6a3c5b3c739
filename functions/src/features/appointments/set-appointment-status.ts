import { APPOINTMENTS } from '@server/infrastructure/firestore/collections';
import { requireDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { prepareAppointmentSave } from './save-appointment';

/** Takes the other fields from the stored document, so that a stale client cannot revert a colleague's move. */
export const setAppointmentStatus = defineMutation('setAppointmentStatus', async (context) => {
  const { input, project, transaction } = context;
  const appointment = await requireDocument(
    getDocumentRef(project.ref, APPOINTMENTS, input.appointmentId),
    transaction,
  );
  const writeAppointment = await prepareAppointmentSave(context, { ...appointment, ...input });
  writeAppointment();
});
