import { OperationError } from '@tafaddal/domain';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { scheduleDeletion } from './schedule-deletion';

export const cancelAccountDeletion = defineMutation('cancelAccountDeletion', async (context) => {
  const { deletionScheduledAt } = context.user;
  // The purge may have started, and cancelling would leave projects with part of their data.
  if (deletionScheduledAt && deletionScheduledAt <= context.now) {
    throw new OperationError(
      'grace_period_ended',
      `deletionScheduledAt=${deletionScheduledAt.toISOString()} has passed`,
    );
  }
  await scheduleDeletion(context, null);
});
