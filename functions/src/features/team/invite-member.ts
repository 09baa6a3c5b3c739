import {
  DAY_MS,
  getGrant,
  INVITATION_LIFETIME_DAYS,
  LIMITS,
  OperationError,
  type Member,
  type ParsedOperationInput,
} from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Firestore } from 'firebase-admin/firestore';
import { findUserByEmail } from '@server/features/auth/users';
import { MEMBERS } from '@server/infrastructure/firestore/collections';
import { countDocuments, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import { requireUser } from '@server/infrastructure/operations/authorize';
import type { MemberTransaction } from '@server/infrastructure/operations/context';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { checkRateLimit } from '@server/infrastructure/rate-limit';
import { recordAuditEvent } from '@server/shared/record-audit-event';
import { assertCanGrant, assertCanManageMember } from './delegation';
import { composeInvitationMail } from './invitation-mail';
import { deleteInvitation, getInvitationRef } from './invitations';
import { trySendMail } from './mail';
import { resolveGrant } from './resolve-grant';

type InviteContext = MemberTransaction & { db: Firestore; input: ParsedOperationInput<'inviteMember'> };

/** Returns the invitation that this call re-sends, if there is one. */
async function readPreviousInvitation({
  input,
  project,
  caller,
  transaction,
}: InviteContext): Promise<Stored<Member> | null> {
  if (input.email === caller.invitedEmail) {
    throw new OperationError('cannot_invite_self', `email=${input.email} belongs to the caller`);
  }
  const matches = getCollection(project.ref, MEMBERS).where('invitedEmail', '==', input.email).limit(1);
  const [member] = await readQuery(matches, transaction);
  if (!member) return null;
  if (member.status === 'active') {
    throw new OperationError('already_member', `email=${input.email} belongs to memberId=${member.id}`);
  }
  assertCanManageMember(caller, member);
  return member;
}

/** Returns the expired invitations to delete so that one more document fits `limits.members`. */
async function readEvictedInvitations({ project, transaction, now }: InviteContext): Promise<Stored<Member>[]> {
  const members = getCollection(project.ref, MEMBERS);
  const excessCount = (await countDocuments(members, transaction)) + 1 - project.limits.members;
  if (excessCount <= 0) return [];
  const expiredInvitations = await readQuery(members.where('expiresAt', '<=', now).limit(excessCount), transaction);
  if (expiredInvitations.length < excessCount) {
    throw new OperationError(
      'member_limit_reached',
      `projectId=${project.id} reached limits.members=${project.limits.members}`,
    );
  }
  return expiredInvitations;
}

async function saveInvitation(context: InviteContext): Promise<string> {
  const { input, project, caller, transaction, now } = context;
  if (project.deletionScheduledAt) {
    throw new OperationError('project_deletion_pending', `projectId=${project.id} is scheduled for deletion`);
  }
  const previous = await readPreviousInvitation(context);
  const grant = await resolveGrant(context, input, previous);
  const fields = reviseFields(previous && { ...previous, ...getGrant(previous) }, grant, input.expectedRevision);
  assertCanGrant(caller, grant);
  const evictedInvitations = previous ? [] : await readEvictedInvitations(context);
  const invitee = await findUserByEmail(context, input.email);
  const countEmail = await checkRateLimit(context, {
    name: 'invitationEmailsPerDay',
    subject: caller.userId,
    limit: LIMITS.invitationEmailsPerDay,
    windowMs: DAY_MS,
    reason: 'invitation_limit_reached',
  });

  const actorUserId = caller.userId;
  const ref = getInvitationRef(project.ref, input.email);
  countEmail();
  for (const evicted of evictedInvitations) {
    await deleteInvitation(context, evicted, { type: 'invitation_evicted', actorUserId });
  }
  transaction.set(ref, {
    ...fields,
    projectId: project.id,
    userId: null,
    role: 'employee',
    status: 'invited',
    invitedEmail: input.email,
    invitedBy: actorUserId,
    expiresAt: addMilliseconds(now, INVITATION_LIFETIME_DAYS * DAY_MS),
    aiConsentAt: null,
    aiDisclosureId: null,
    createdAt: previous?.createdAt ?? now,
  });
  if (invitee) transaction.update(invitee.ref, { lastInvitedAt: now });
  await recordAuditEvent(context, {
    type: previous ? 'invitation_resent' : 'member_invited',
    actorUserId,
    subjectLabel: input.email,
    before: previous && getGrant(previous),
    after: grant,
  });
  return ref.id;
}

export const inviteMember = defineProcedure('inviteMember', async (context) => {
  const { db, input, project, caller, mailer, settings } = context;
  const inviter = await requireUser(db, caller.userId);
  const memberId = await context.runMutation(saveInvitation);
  const mail = composeInvitationMail({ to: input.email, inviter, projectName: project.name, appUrl: settings.APP_URL });
  return { memberId, emailSent: await trySendMail(mailer, mail) };
});
