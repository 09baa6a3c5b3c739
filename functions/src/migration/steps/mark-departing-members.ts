import { RELEASE_CONVERSATIONS } from '@server/features/team/tasks';
import { MEMBERS, STAFF, USERS } from '@server/infrastructure/firestore/collections';
import { readDocument, readQuery } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import type { MigrationStep } from '../migration-step';

/** Not a `defineMigrationStep`, because release 1 stored the date only in the `users` document. */
export const markDepartingMembers: MigrationStep = {
  name: 'Mark and release members whose account deletion is pending',
  async run({ db, clock, project }, onDocument) {
    for (const { id, ref } of await readQuery(getCollection(project.ref, MEMBERS).where('status', '==', 'active'))) {
      const isChanged = await db.runTransaction(async (transaction) => {
        const member = await readDocument(ref, transaction);
        const { deletionScheduledAt } = (await readDocument(getDocumentRef(db, USERS, id), transaction)) ?? {};
        if (!member || member.deletionScheduledAt || !deletionScheduledAt) return false;
        transaction.update(ref, { deletionScheduledAt });
        transaction.update(getDocumentRef(project.ref, STAFF, id), { assignable: false });
        enqueueTask({ transaction, project, now: clock.now() }, RELEASE_CONVERSATIONS, { userId: id });
        return true;
      });
      onDocument(isChanged);
    }
  },
};
