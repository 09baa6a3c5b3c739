import {
  getGrant,
  getGrantChanges,
  hasAccess,
  isAssignable,
  OperationError,
  type Grant,
  type Member,
} from '@tafaddal/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { MEMBERS, STAFF } from '@server/infrastructure/firestore/collections';
import { readDocument, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import type { MemberRead, ProjectTransaction } from '@server/infrastructure/operations/context';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { recordAuditEvent } from '@server/shared/record-audit-event';
import { assertIsNotOwner } from './delegation';
import { deleteInvitation, readVoidedInvitations } from './invitations';
import { RELEASE_CONVERSATIONS } from './tasks';

/** Null ends the membership. */
type NextAccess = (Required<Grant> & Pick<Member, 'role'>) | null;

export async function requireActiveMember(
  { project, transaction }: MemberRead,
  memberId: string,
): Promise<Stored<Member>> {
  const member = await readDocument(getDocumentRef(project.ref, MEMBERS, memberId), transaction);
  if (member?.status !== 'active') {
    throw new OperationError('not_found', `memberId=${memberId} is not an active member`);
  }
  return member;
}

/**
 * Every change to an active member's access goes through here, so that their `staff` entry, invitations and
 * conversations stay consistent. Returns the function that writes it, to be called after the transaction's last read.
 */
export async function prepareAccessChange(
  context: ProjectTransaction,
  member: Stored<Member>,
  nextAccess: NextAccess,
): Promise<() => Promise<void>> {
  const { transaction, project } = context;
  const nextMember = nextAccess && { ...member, ...nextAccess };
  const assignable = nextMember !== null && isAssignable(nextMember);
  const losesChannels = nextAccess ? getGrantChanges(member, nextAccess).removesChannels : hasAccess(member, 'inbox');
  const staffRef = getDocumentRef(project.ref, STAFF, member.id);
  const voidedInvitations = await readVoidedInvitations(context, member.id, nextMember);

  return async () => {
    if (nextAccess) {
      transaction.update(member.ref, reviseFields(member, nextAccess));
      transaction.update(staffRef, { assignable, channelIds: nextAccess.channelIds });
    } else {
      transaction.delete(member.ref);
      // The entry stays, so that past messages and reports keep the name.
      transaction.update(staffRef, { active: false, assignable, bookable: false, revision: FieldValue.increment(1) });
    }
    const event = { type: 'invitation_voided', actorUserId: member.id } as const;
    await Promise.all(voidedInvitations.map((invitation) => deleteInvitation(context, invitation, event)));
    if (losesChannels) enqueueTask(context, RELEASE_CONVERSATIONS, { userId: member.id });
  };
}

/** Reads and then writes, so it must follow the transaction's other reads and precede its other writes. */
export async function endMembership(
  context: ProjectTransaction,
  member: Stored<Member>,
  actorUserId: string,
): Promise<void> {
  assertIsNotOwner(member);
  const writeAccessChange = await prepareAccessChange(context, member, null);
  await writeAccessChange();
  await recordAuditEvent(context, {
    type: actorUserId === member.id ? 'member_left' : 'member_removed',
    actorUserId,
    subjectUserId: member.id,
    before: getGrant(member),
  });
}
