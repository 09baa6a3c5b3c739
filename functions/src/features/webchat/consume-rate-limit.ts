import type { Dependencies } from '@server/infrastructure/dependencies';
import { checkRateLimit } from '@server/infrastructure/rate-limit';

/** Counts one use in a transaction of its own, or throws if the limit is reached. */
export function consumeRateLimit(
  { db, clock }: Dependencies,
  rateLimit: Parameters<typeof checkRateLimit>[1],
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const countUse = await checkRateLimit({ db, transaction, now: clock.now() }, rateLimit);
    countUse();
  });
}
