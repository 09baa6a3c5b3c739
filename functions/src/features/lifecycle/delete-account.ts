import { ACCOUNT_DELETION_GRACE_DAYS, DAY_MS } from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { scheduleDeletion } from './schedule-deletion';

export const deleteAccount = defineMutation('deleteAccount', (context) => {
  const { user, now } = context;
  return scheduleDeletion(
    context,
    user.deletionScheduledAt ?? addMilliseconds(now, ACCOUNT_DELETION_GRACE_DAYS * DAY_MS),
  );
});
