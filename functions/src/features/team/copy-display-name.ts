import { displayNameSchema } from '@tafaddal/domain/schemas';
import { findDistinctStaffName } from '@server/features/appointments/staff-names';
import { getMembershipsQuery } from '@server/features/auth/users';
import type { UpdateTrigger } from '@server/infrastructure/feature';
import { getParentProjectRef, STAFF, USERS } from '@server/infrastructure/firestore/collections';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { readDocument, readDocuments } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';

/** Copies a changed `displayName` to `staff` in each project in which the user is an active member. */
export const copyDisplayName: UpdateTrigger = {
  name: 'copyDisplayName',
  document: 'users/{userId}',
  async run({ db }, { id: userId, before, after }) {
    if (before.displayName === after.displayName) return;
    await processDocuments(getMembershipsQuery(db, userId), ({ ref: memberRef }) =>
      db.runTransaction(async (transaction) => {
        // Triggers are unordered, so the name comes from the current document and not from `after`.
        const [user, member] = await readDocuments([getDocumentRef(db, USERS, userId), memberRef], transaction);
        const { data: displayName } = displayNameSchema.safeParse(user?.displayName);
        if (!member || !displayName) return;
        const projectRef = getParentProjectRef(memberRef);
        const staffRef = getDocumentRef(projectRef, STAFF, userId);
        const staff = await readDocument(staffRef, transaction);
        transaction.update(staffRef, {
          displayName: staff?.bookable
            ? await findDistinctStaffName(transaction, projectRef, { id: userId, displayName })
            : displayName,
        });
      }),
    );
  },
};
