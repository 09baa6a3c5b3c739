import { addLocalDays, getLocalDate, MINUTE_MS } from '@tafaddal/domain';
import { DAILY_STATS } from '@tafaddal/functions/src/infrastructure/firestore/collections';
import { getDocumentRef } from '@tafaddal/functions/src/infrastructure/firestore/references';
import { HISTORY_DAYS, type SeedContext } from './seed-context';

/** Relative volume from Sunday to Saturday. */
const WEEKDAY_FACTORS = [0.9, 0.85, 0.9, 1, 1.35, 0.7, 1.15];
const DAILY_GROWTH_FACTOR = 1.004;

export function seedAnalytics({ business, project, transaction, random, now }: SeedContext): void {
  const responderIds = [...business.employees.map(({ userId }) => userId), project.ownerId];
  const varyCount = (mean: number): number => Math.round(mean * random.getNumber(0.8, 1.2));

  for (let ageDays = 1; ageDays < HISTORY_DAYS; ageDays++) {
    const date = addLocalDays(getLocalDate(now, project.timezone), -ageDays);
    const weekdayFactor = WEEKDAY_FACTORS[new Date(date).getUTCDay()] ?? 1;
    const openedCount = varyCount((business.conversationsPerDay * weekdayFactor) / DAILY_GROWTH_FACTOR ** ageDays);
    const handoverCount = varyCount(openedCount * 0.3);

    const firstResponseMsByUserId: Record<string, number[]> = {};
    for (let handoverIndex = 0; handoverIndex < handoverCount; handoverIndex++) {
      const userId = random.pickItem(responderIds);
      const maxDurationMin = 4 + 3 * responderIds.indexOf(userId);
      (firstResponseMsByUserId[userId] ??= []).push(Math.round(random.getNumber(0.3, maxDurationMin) * MINUTE_MS));
    }

    const counts = {
      conversation_opened: openedCount,
      customer_created: varyCount(openedCount * 0.4),
      handover: handoverCount,
      assistant_resolved: Math.round((openedCount - handoverCount) * 0.9),
    };
    transaction.create(getDocumentRef(project.ref, DAILY_STATS, date), { date, counts, firstResponseMsByUserId });
  }
}
