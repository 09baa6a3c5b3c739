import type { User } from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { readOwnedProjects } from '@server/features/projects/owned-projects';
import type { Stored } from '@server/infrastructure/firestore/read';

/** Sets the time at which `user` and their projects are purged. Null cancels the deletion. */
export async function scheduleDeletion(
  { user, transaction }: { user: Stored<User>; transaction: Transaction },
  deletionScheduledAt: Date | null,
): Promise<void> {
  for (const project of await readOwnedProjects(user, transaction)) {
    transaction.update(project.ref, { deletionScheduledAt });
  }
  transaction.update(user.ref, { deletionScheduledAt });
}
