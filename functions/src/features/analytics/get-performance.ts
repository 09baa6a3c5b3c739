import type { DailyStats } from '@tafaddal/domain';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { readDailyStats } from './read-daily-stats';

function calculateMedian(values: number[]): number | null {
  const sorted = Float64Array.from(values).sort();
  const [lower, upper] = [sorted[Math.ceil(sorted.length / 2) - 1], sorted[Math.floor(sorted.length / 2)]];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

function listDeliveredDurations(day: DailyStats, userId: string): number[] {
  const durationsMs = [...(day.firstResponseMsByUserId[userId] ?? [])];
  for (const revokedMs of day.revokedResponseMsByUserId?.[userId] ?? []) {
    const index = durationsMs.indexOf(revokedMs);
    if (index >= 0) durationsMs.splice(index, 1);
  }
  return durationsMs;
}

export const getPerformance = defineProcedure('getPerformance', async (context) => {
  const days = await readDailyStats(context, context.input.periodDays);
  const userIds = new Set(days.flatMap((day) => Object.keys(day.firstResponseMsByUserId)));
  const employees = [...userIds].map((userId) => {
    const durationsMs = days.flatMap((day) => listDeliveredDurations(day, userId));
    // The duration is 0 when the employee joins a conversation in which no customer is waiting for a person.
    const medianFirstResponseMs = calculateMedian(durationsMs.filter((durationMs) => durationMs > 0));
    return { userId, conversationCount: durationsMs.length, medianFirstResponseMs };
  });
  return {
    employees: employees
      .filter(({ conversationCount }) => conversationCount > 0)
      .sort((first, second) => second.conversationCount - first.conversationCount),
  };
});
