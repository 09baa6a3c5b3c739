import {
  getSessionVersion,
  hasAccess,
  OperationError,
  type Member,
  type Project,
  type ProjectAccess,
  type SessionVersioned,
  type User,
} from '@tafaddal/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { MEMBERS, PROJECTS, USERS } from '../firestore/collections';
import { readDocument, readDocuments, type Stored } from '../firestore/read';
import { getDocumentRef } from '../firestore/references';

export type Caller = Stored<Member> & { userId: string };

export interface ProjectAuthorization {
  project: Stored<Project>;
  caller: Caller;
}

/** Throws unless the ID token's `claims` are of a session that began after the last `signOutEverywhere`. */
export function assertCurrentSession(claims: SessionVersioned, account: Stored<User> | Caller): void {
  const sessionVersion = getSessionVersion(claims);
  if (sessionVersion !== getSessionVersion(account)) {
    throw new OperationError('unauthenticated', `sessionVersion=${sessionVersion} of userId=${account.id} is revoked`);
  }
}

/** An Auth account without a `users` document was not created by `verifyCode`, so it counts as signed out. */
export async function requireUser(db: Firestore, userId: string, transaction?: Transaction): Promise<Stored<User>> {
  const user = await readDocument(getDocumentRef(db, USERS, userId), transaction);
  if (!user) throw new OperationError('unauthenticated', `userId=${userId} has no users document`);
  return user;
}

/** A project that does not exist gives the same error as one that the user may not access. */
export async function authorizeMember(
  db: Firestore,
  { projectId, userId, access }: { projectId: string; userId: string; access: ProjectAccess },
  transaction?: Transaction,
): Promise<ProjectAuthorization> {
  const projectRef = getDocumentRef(db, PROJECTS, projectId);
  const [project, member] = await readDocuments([projectRef, getDocumentRef(projectRef, MEMBERS, userId)], transaction);
  if (!project || !member || !hasAccess(member, access)) {
    throw new OperationError('permission_denied', `userId=${userId} lacks access=${access} in projectId=${projectId}`);
  }
  return { project, caller: { ...member, userId } };
}
