import { getLocalDate, getLocalTime, type AnalyticsEvent, type DailyStats, type LocalDate } from '@tafaddal/domain';

export function createDailyStats(date: LocalDate): DailyStats {
  return {
    date,
    counts: { conversation_opened: 0, customer_created: 0, handover: 0, assistant_resolved: 0 },
    firstResponseMsByUserId: {},
  };
}

function copyDailyStats(day: DailyStats): Required<DailyStats> {
  const { date, counts, countsByTime = {}, firstResponseMsByUserId, revokedResponseMsByUserId = {} } = day;
  return structuredClone({ date, counts, countsByTime, firstResponseMsByUserId, revokedResponseMsByUserId });
}

function addEvent(day: Required<DailyStats>, event: AnalyticsEvent, timezone: string): void {
  if ('durationMs' in event) {
    const durations = event.type === 'first_response' ? day.firstResponseMsByUserId : day.revokedResponseMsByUserId;
    (durations[event.userId] ??= []).push(event.durationMs);
    return;
  }
  const timeCounts = (day.countsByTime[getLocalTime(event.occurredAt, timezone)] ??= {});
  for (const counts of [day.counts, timeCounts]) counts[event.type] = (counts[event.type] ?? 0) + 1;
}

/** Returns a copy of each day that `events` change. Reports and aggregation share it, so they always agree. */
export function foldEvents(days: DailyStats[], events: AnalyticsEvent[], timezone: string): DailyStats[] {
  const changedDays: Record<LocalDate, Required<DailyStats>> = {};
  for (const event of events) {
    const date = getLocalDate(event.occurredAt, timezone);
    changedDays[date] ??= copyDailyStats(days.find((day) => day.date === date) ?? createDailyStats(date));
    addEvent(changedDays[date], event, timezone);
  }
  return Object.values(changedDays);
}
