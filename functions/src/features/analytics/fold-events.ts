import { getLocalDate, type AnalyticsEvent, type DailyStats, type LocalDate } from '@tafaddal/domain';

export function createDailyStats(date: LocalDate): DailyStats {
  return {
    date,
    counts: { conversation_opened: 0, customer_created: 0, handover: 0, assistant_resolved: 0 },
    firstResponseMsByUserId: {},
  };
}

/** Returns copies of `days` with `events` added. Reports and aggregation share it, so they always agree. */
export function foldEvents(days: DailyStats[], events: AnalyticsEvent[], timezone: string): DailyStats[] {
  const daysByDate = new Map(
    days.map(({ date, counts, firstResponseMsByUserId }) => [
      date,
      structuredClone({ date, counts, firstResponseMsByUserId }),
    ]),
  );
  for (const event of events) {
    const date = getLocalDate(event.occurredAt, timezone);
    const day = daysByDate.get(date) ?? createDailyStats(date);
    daysByDate.set(date, day);
    if (event.type === 'first_response') (day.firstResponseMsByUserId[event.userId] ??= []).push(event.durationMs);
    else day.counts[event.type] += 1;
  }
  return [...daysByDate.values()];
}
