import {
  canGrant,
  getGrant,
  OperationError,
  type AuditEvent,
  type Member,
  type Principal,
  type Project,
  type User,
} from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { getParentProjectRef, MEMBERS, PROJECTS } from '@server/infrastructure/firestore/collections';
import { readDocument, readDocuments, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { createHashedId } from '@server/infrastructure/hash';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { recordAuditEvent } from '@server/shared/record-audit-event';

interface InvitationOffer {
  invitation: Stored<Member>;
  project: Stored<Project>;
  inviter: Stored<Member>;
}

export function getInvitationRef(projectRef: DocumentRef<Project>, email: string): DocumentRef<Member> {
  return getDocumentRef(projectRef, MEMBERS, createHashedId('invitation', email));
}

/** Returns null if the project is scheduled for deletion or the inviter could not issue `invitation` now. */
export async function readInvitationOffer(
  invitation: Stored<Member>,
  transaction?: Transaction,
): Promise<InvitationOffer | null> {
  if (invitation.invitedBy === null) return null;
  const projectRef = getParentProjectRef(invitation.ref);
  const inviterRef = getDocumentRef(projectRef, MEMBERS, invitation.invitedBy);
  const [project, inviter] = await readDocuments([projectRef, inviterRef], transaction);
  if (!project || project.deletionScheduledAt || !inviter || !canGrant(inviter, invitation)) return null;
  return { invitation, project, inviter };
}

/** Finds the invitation by the address in the `users` document, never by the one in the ID token. */
export async function requireInvitationOffer(
  user: Stored<User>,
  projectId: string,
  transaction: Transaction,
): Promise<InvitationOffer> {
  const projectRef = getDocumentRef(user.ref.firestore, PROJECTS, projectId);
  const invitation = await readDocument(getInvitationRef(projectRef, user.email), transaction);
  const offer = invitation && (await readInvitationOffer(invitation, transaction));
  if (!offer) {
    throw new OperationError('invitation_not_found', `userId=${user.id} has no invitation to projectId=${projectId}`);
  }
  return offer;
}

/** The invitations of `inviterId` that `nextInviter` could not issue. `nextInviter` is null for a former member. */
export async function readVoidedInvitations(
  { project, transaction }: ProjectTransaction,
  inviterId: string,
  nextInviter: Principal | null,
): Promise<Stored<Member>[]> {
  const invitations = getCollection(project.ref, MEMBERS)
    .where('status', '==', 'invited')
    .where('invitedBy', '==', inviterId)
    .limit(project.limits.members);
  const issuedInvitations = await readQuery(invitations, transaction);
  return issuedInvitations.filter((invitation) => !nextInviter || !canGrant(nextInviter, invitation));
}

export async function deleteInvitation(
  context: ProjectTransaction,
  invitation: Stored<Member>,
  event: Pick<AuditEvent, 'type' | 'actorUserId' | 'actor'>,
): Promise<void> {
  context.transaction.delete(invitation.ref);
  await recordAuditEvent(context, { ...event, subjectLabel: invitation.invitedEmail, before: getGrant(invitation) });
}
