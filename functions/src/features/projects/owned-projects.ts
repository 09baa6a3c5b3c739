import { LIMITS, OperationError, type Project, type User } from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { assertNoPendingDeletion } from '@server/features/auth/users';
import { PROJECTS } from '@server/infrastructure/firestore/collections';
import { readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';

export function readOwnedProjects(user: Stored<User>, transaction?: Transaction): Promise<Stored<Project>[]> {
  const ownedProjects = getCollection(user.ref.firestore, PROJECTS).where('ownerId', '==', user.id);
  return readQuery(ownedProjects.limit(LIMITS.ownedProjectCount), transaction);
}

export async function assertCanOwnAnotherProject(user: Stored<User>, transaction: Transaction): Promise<void> {
  assertNoPendingDeletion(user);
  const { length: projectCount } = await readOwnedProjects(user, transaction);
  if (projectCount >= LIMITS.ownedProjectCount) {
    throw new OperationError('project_limit_reached', `userId=${user.id} already owns ${projectCount} projects`);
  }
}
