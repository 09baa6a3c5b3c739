import { LIMITS, OperationError } from '@tafaddal/domain';
import { STAFF } from '@server/infrastructure/firestore/collections';
import { countDocuments, readDocument } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { findDistinctStaffName } from './staff-names';

async function assertCanAddStaff({ project, transaction }: ProjectTransaction): Promise<void> {
  const limit = LIMITS.staffWithoutAccountCount;
  const query = getCollection(project.ref, STAFF).where('hasAccount', '==', false).limit(limit);
  if ((await countDocuments(query, transaction)) < limit) return;
  throw new OperationError('staff_limit_reached', `projectId=${project.id} has ${limit} staff with hasAccount=false`);
}

export const saveStaff = defineMutation('saveStaff', async (context) => {
  const { input, project, transaction } = context;
  const { bookable, color, hours, timeOff } = input;
  const ref = getDocumentRef(project.ref, STAFF, input.staffId);
  const staff = input.staffId ? await readDocument(ref, transaction) : null;
  // A member's `displayName` is a copy of their own profile.
  const displayName = staff?.hasAccount ? staff.displayName : input.displayName;
  const changes = {
    displayName,
    bookable,
    ...(color && { color }),
    ...(hours !== undefined && { hours }),
    ...(timeOff && { timeOff }),
  };
  const fields = reviseFields(staff, changes, input.expectedRevision);

  if (!staff) await assertCanAddStaff(context);
  const isNewBookableName = bookable && (!staff?.bookable || staff.displayName !== displayName);
  if (
    isNewBookableName &&
    displayName !== (await findDistinctStaffName(transaction, project.ref, { id: ref.id, displayName }))
  ) {
    throw new OperationError(
      'staff_name_taken',
      `another bookable staff member has the displayName of staffId=${ref.id}`,
    );
  }

  if (!staff) {
    transaction.create(ref, { ...fields, hasAccount: false, active: true, assignable: false });
  } else if (bookable && !staff.active) {
    throw new OperationError('staff_not_bookable', `staffId=${staff.id} has active=false`);
  } else {
    transaction.update(ref, fields);
  }
  return { staffId: ref.id };
});
