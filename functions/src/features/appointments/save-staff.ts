import { LIMITS, OperationError } from '@tafaddal/domain';
import { STAFF } from '@server/infrastructure/firestore/collections';
import { countDocuments, readDocument } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { defineMutation } from '@server/infrastructure/operations/define-operation';

async function assertCanAddStaff({ project, transaction }: ProjectTransaction): Promise<void> {
  const limit = LIMITS.staffWithoutAccountCount;
  const query = getCollection(project.ref, STAFF).where('hasAccount', '==', false).limit(limit);
  if ((await countDocuments(query, transaction)) < limit) return;
  throw new OperationError('staff_limit_reached', `projectId=${project.id} has ${limit} staff with hasAccount=false`);
}

export const saveStaff = defineMutation('saveStaff', async (context) => {
  const { input, project, transaction } = context;
  const { bookable } = input;
  const ref = getDocumentRef(project.ref, STAFF, input.staffId);
  const staff = input.staffId ? await readDocument(ref, transaction) : null;
  // A member's `displayName` is a copy of their own profile.
  const displayName = staff?.hasAccount ? staff.displayName : input.displayName;
  const fields = reviseFields(staff, { displayName, bookable }, input.expectedRevision);

  if (!staff) {
    await assertCanAddStaff(context);
    transaction.create(ref, { ...fields, hasAccount: false, active: true, assignable: false });
  } else if (bookable && !staff.active) {
    throw new OperationError('staff_not_bookable', `staffId=${staff.id} has active=false`);
  } else {
    transaction.update(ref, fields);
  }
  return { staffId: ref.id };
});
