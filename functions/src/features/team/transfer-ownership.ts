import { getFullGrant, getGrant, getPresetGrant, type Member } from '@tafaddal/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { redeemCode } from '@server/features/auth/one-time-code';
import { assertCanOwnAnotherProject } from '@server/features/projects/owned-projects';
import type { Stored } from '@server/infrastructure/firestore/read';
import { requireUser } from '@server/infrastructure/operations/authorize';
import type { MemberTransaction } from '@server/infrastructure/operations/context';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { recordAuditEvent } from '@server/shared/record-audit-event';
import { assertIsNotOwner } from './delegation';
import { prepareAccessChange, requireActiveMember } from './membership';
import { MAIL_NEW_OWNER } from './tasks';

type TransferContext = MemberTransaction & { db: Firestore; input: { memberId: string } };

async function requireNextOwner(context: TransferContext): Promise<Stored<Member>> {
  const { db, input, transaction } = context;
  const member = await requireActiveMember(context, input.memberId);
  assertIsNotOwner(member);
  await assertCanOwnAnotherProject(await requireUser(db, member.id, transaction), transaction);
  return member;
}

async function moveOwnership(context: TransferContext): Promise<void> {
  const { project, caller, transaction } = context;
  const nextOwner = await requireNextOwner(context);
  const writePromotion = await prepareAccessChange(context, nextOwner, { ...getFullGrant(), role: 'owner' });
  const writeDemotion = await prepareAccessChange(context, caller, {
    ...getPresetGrant('manager', project.type),
    channelIds: null,
    role: 'employee',
  });
  await writePromotion();
  await writeDemotion();
  transaction.update(nextOwner.ref, { ownershipReceivedAt: context.now });
  enqueueTask(context, MAIL_NEW_OWNER, { ownerId: nextOwner.id, formerOwnerId: caller.userId });
  // A scheduled deletion was the previous owner's decision.
  transaction.update(project.ref, { ownerId: nextOwner.id, deletionScheduledAt: null, ownDeletionScheduledAt: null });
  if (project.deletionScheduledAt) {
    await recordAuditEvent(context, { type: 'project_deletion_cancelled', actorUserId: caller.userId });
  }
  await recordAuditEvent(context, {
    type: 'ownership_transferred',
    actorUserId: caller.userId,
    subjectUserId: nextOwner.id,
    before: getGrant(nextOwner),
  });
}

export const transferOwnership = defineProcedure('transferOwnership', async (context) => {
  const { db, input, project, caller } = context;
  const formerOwner = await requireUser(db, caller.userId);
  // Checked before the code is redeemed, so that an ineligible memberId does not consume it.
  await context.runMutation(requireNextOwner);
  await redeemCode(context, { email: formerOwner.email, purpose: `transfer_ownership:${project.id}` }, input.code);
  await context.runMutation(moveOwnership);
});
