import { min } from 'date-fns/min';
import { assertNoPendingDeletion } from '@server/features/auth/users';
import { requireUser } from '@server/infrastructure/operations/authorize';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { recordAuditEvent } from '@server/shared/record-audit-event';
import { assertCancellable, getGracePeriodEnd } from './grace-period';

/** The project is purged at the earlier of its own date and that of its owner's account. Null means not scheduled. */
export async function scheduleProjectDeletion(
  context: ProjectTransaction,
  { ownDate, accountDate }: { ownDate: Date | null; accountDate: Date | null },
): Promise<void> {
  const { project, transaction } = context;
  const deletionScheduledAt = ownDate && accountDate ? min([ownDate, accountDate]) : (ownDate ?? accountDate);
  transaction.update(project.ref, { deletionScheduledAt, ownDeletionScheduledAt: ownDate });
  if (Boolean(deletionScheduledAt) === Boolean(project.deletionScheduledAt)) return;
  await recordAuditEvent(context, {
    type: deletionScheduledAt ? 'project_deletion_scheduled' : 'project_deletion_cancelled',
    actorUserId: project.ownerId,
  });
}

export const deleteProject = defineMutation('deleteProject', async (context) => {
  const { db, project, transaction, now } = context;
  const owner = await requireUser(db, project.ownerId, transaction);
  await scheduleProjectDeletion(context, {
    ownDate: project.ownDeletionScheduledAt ?? getGracePeriodEnd(now),
    accountDate: owner.deletionScheduledAt,
  });
});

export const cancelProjectDeletion = defineMutation('cancelProjectDeletion', async (context) => {
  const { db, project, transaction, now } = context;
  assertCancellable(project, now);
  assertNoPendingDeletion(await requireUser(db, project.ownerId, transaction));
  await scheduleProjectDeletion(context, { ownDate: null, accountDate: null });
});
