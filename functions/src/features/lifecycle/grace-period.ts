import { DAY_MS, DELETION_GRACE_DAYS, OperationError } from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';

export function getGracePeriodEnd(now: Date): Date {
  return addMilliseconds(now, DELETION_GRACE_DAYS * DAY_MS);
}

/** After `deletionScheduledAt` the purge may have started, and cancelling would leave part of the data. */
export function assertCancellable({ deletionScheduledAt }: { deletionScheduledAt: Date | null }, now: Date): void {
  if (deletionScheduledAt && deletionScheduledAt <= now) {
    throw new OperationError(
      'grace_period_ended',
      `deletionScheduledAt=${deletionScheduledAt.toISOString()} has passed`,
    );
  }
}
