import { isAssignable, type User } from '@tafaddal/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getMembershipsQuery } from '@server/features/auth/users';
import { RELEASE_CONVERSATIONS } from '@server/features/team/tasks';
import { getParentProjectRef, STAFF } from '@server/infrastructure/firestore/collections';
import { readDocuments, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { assertCancellable, getGracePeriodEnd } from './grace-period';
import { scheduleProjectDeletion } from './project-deletion';

/** Sets the time at which `user` and their projects are purged. Null cancels the deletion. */
async function scheduleAccountDeletion(
  { db, user, transaction, now }: { db: Firestore; user: Stored<User>; transaction: Transaction; now: Date },
  deletionScheduledAt: Date | null,
): Promise<void> {
  const memberships = await readQuery(getMembershipsQuery(db, user.id), transaction);
  const projectRefs = memberships.map(({ ref }) => getParentProjectRef(ref));
  const projects = await readDocuments(projectRefs, transaction);

  transaction.update(user.ref, { deletionScheduledAt });
  for (const [index, member] of memberships.entries()) {
    const project = projects[index];
    if (!project) continue;
    const context = { transaction, project, now };
    const assignable = isAssignable({ ...member, deletionScheduledAt });
    transaction.update(member.ref, { deletionScheduledAt });
    transaction.update(getDocumentRef(project.ref, STAFF, user.id), { assignable });
    if (isAssignable(member) && !assignable) enqueueTask(context, RELEASE_CONVERSATIONS, { userId: user.id });
    if (member.role === 'owner') {
      const ownDate = project.ownDeletionScheduledAt ?? null;
      await scheduleProjectDeletion(context, { ownDate, accountDate: deletionScheduledAt });
    }
  }
}

export const deleteAccount = defineMutation('deleteAccount', (context) =>
  scheduleAccountDeletion(context, context.user.deletionScheduledAt ?? getGracePeriodEnd(context.now)),
);

export const cancelAccountDeletion = defineMutation('cancelAccountDeletion', async (context) => {
  assertCancellable(context.user, context.now);
  await scheduleAccountDeletion(context, null);
});
