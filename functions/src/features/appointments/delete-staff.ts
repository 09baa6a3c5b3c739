import { OperationError } from '@tafaddal/domain';
import { APPOINTMENTS, STAFF } from '@server/infrastructure/firestore/collections';
import { countDocuments, readDocument } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import { assertRevision } from '@server/infrastructure/firestore/revision';
import { defineMutation } from '@server/infrastructure/operations/define-operation';

/** Appointments, messages and reports show the name of a `staff` entry, so only an unreferenced one is deleted. */
export const deleteStaff = defineMutation('deleteStaff', async ({ input, project, transaction }) => {
  const staff = await readDocument(getDocumentRef(project.ref, STAFF, input.staffId), transaction);
  if (!staff) return;
  assertRevision(staff, input.expectedRevision);
  const appointments = getCollection(project.ref, APPOINTMENTS).where('staffId', '==', staff.id).limit(1);
  if (staff.hasAccount || (await countDocuments(appointments, transaction)) > 0) {
    throw new OperationError('staff_in_use', `staffId=${staff.id} has an account or an appointment`);
  }
  transaction.delete(staff.ref);
});
