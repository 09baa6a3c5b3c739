import { getSessionVersion, type Grant, type Member, type Project, type User } from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { MEMBERS, STAFF } from '@server/infrastructure/firestore/collections';
import type { Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';

interface AddMemberContext {
  transaction: Transaction;
  project: Pick<Stored<Project>, 'ref' | 'type'>;
  now: Date;
}

/** Writes the `members` and `staff` documents of `user`, and sets their `lastProjectId`. */
export function addMember(
  { transaction, project, now }: AddMemberContext,
  user: Stored<User>,
  access: Required<Grant> & Pick<Member, 'role' | 'invitedBy'>,
): void {
  transaction.create(getDocumentRef(project.ref, MEMBERS, user.id), {
    ...access,
    projectId: project.ref.id,
    userId: user.id,
    sessionVersion: getSessionVersion(user),
    status: 'active',
    invitedEmail: user.email,
    expiresAt: null,
    aiConsentAt: null,
    aiDisclosureId: null,
    createdAt: now,
  });
  transaction.set(getDocumentRef(project.ref, STAFF, user.id), {
    displayName: user.displayName,
    hasAccount: true,
    active: true,
    assignable: access.permissions.includes('inbox'),
    channelIds: access.channelIds,
    bookable: project.type === 'clinic' && access.role === 'owner',
  });
  transaction.update(user.ref, { lastProjectId: project.ref.id });
}
