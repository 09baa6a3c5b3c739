import { findDistinctStaffName } from '@server/features/appointments/staff-names';
import { STAFF } from '@server/infrastructure/firestore/collections';
import { readDocument, readQuery } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import type { MigrationStep } from '../migration-step';

/** Not a `defineMigrationStep`, because whether a name is a duplicate depends on the other documents. */
export const numberDuplicateStaff: MigrationStep = {
  name: 'Number bookable staff who share a name',
  async run({ db, project }, onDocument) {
    for (const { ref } of await readQuery(getCollection(project.ref, STAFF).where('bookable', '==', true))) {
      const isChanged = await db.runTransaction(async (transaction) => {
        const staff = await readDocument(ref, transaction);
        if (!staff?.bookable) return false;
        const displayName = await findDistinctStaffName(transaction, project.ref, staff);
        if (displayName === staff.displayName) return false;
        transaction.update(ref, reviseFields(staff, { displayName }));
        return true;
      });
      onDocument(isChanged);
    }
  },
};
