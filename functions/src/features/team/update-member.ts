import { getGrant } from '@tafaddal/domain';
import { isDeepStrictEqual } from 'node:util';
import { findUserByEmail } from '@server/features/auth/users';
import { MEMBERS } from '@server/infrastructure/firestore/collections';
import { requireDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { recordAuditEvent } from '@server/shared/record-audit-event';
import { assertCanGrant, assertCanManageMember, assertIsNotOwner } from './delegation';
import { prepareAccessChange } from './membership';
import { resolveGrant } from './resolve-grant';

export const updateMember = defineMutation('updateMember', async (context) => {
  const { input, project, caller, transaction } = context;
  const member = await requireDocument(getDocumentRef(project.ref, MEMBERS, input.memberId), transaction);
  assertIsNotOwner(member);
  assertCanManageMember(caller, member);
  const grant = await resolveGrant(context, input, member);
  const fields = reviseFields({ ...member, ...getGrant(member) }, grant, input.expectedRevision);
  assertCanGrant(caller, grant);

  const change = { actorUserId: caller.userId, before: getGrant(member), after: grant };
  if (isDeepStrictEqual(change.before, change.after)) return;
  if (member.status === 'invited') {
    const invitee = await findUserByEmail(context, member.invitedEmail);
    if (invitee) transaction.update(invitee.ref, { lastInvitedAt: context.now });
    // The editor becomes the inviter, since the invitation is valid only while its inviter could issue it.
    transaction.update(member.ref, { ...fields, invitedBy: caller.userId });
    await recordAuditEvent(context, { ...change, type: 'invitation_updated', subjectLabel: member.invitedEmail });
    return;
  }
  const writeAccessChange = await prepareAccessChange(context, member, { ...grant, role: 'employee' });
  await writeAccessChange();
  await recordAuditEvent(context, { ...change, type: 'member_updated', subjectUserId: member.id });
});
