import {
  addLocalDays,
  compareMetric,
  getLocalDate,
  getLocalTime,
  type AnalyticsDay,
  type DailyStats,
  type Metric,
  type MetricComparison,
} from '@tafaddal/domain';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { readDailyStats } from './read-daily-stats';

function toAnalyticsDay({ date, counts }: Pick<DailyStats, 'date' | 'counts'>): AnalyticsDay {
  return {
    date,
    conversations: counts.conversation_opened ?? 0,
    newCustomers: counts.customer_created ?? 0,
    assistantResolved: counts.assistant_resolved ?? 0,
    assistantResolvedWithStaff: counts.assistant_resolved_with_staff ?? 0,
    handovers: counts.handover ?? 0,
  };
}

function sumMetric(days: AnalyticsDay[], metric: Metric): number {
  return days.reduce((sum, day) => sum + day[metric], 0);
}

export const getAnalytics = defineProcedure('getAnalytics', async (context) => {
  const {
    input: { periodDays },
    project: { timezone },
    now,
  } = context;
  const bothPeriods = await readDailyStats(
    context,
    2 * periodDays,
    addLocalDays(getLocalDate(now, timezone), -periodDays),
  );
  const previousDays = bothPeriods.slice(0, periodDays).map(toAnalyticsDay);
  const days = bothPeriods.slice(periodDays).map(toAnalyticsDay);

  // Today is incomplete, so the previous period ends at the same time of day.
  const currentTime = getLocalTime(now, timezone);
  const laterMinutes = Object.entries(bothPeriods[periodDays - 1]?.countsByTime ?? {})
    .filter(([time]) => time > currentTime)
    .map(([time, counts]) => toAnalyticsDay({ date: time, counts }));
  const comparePeriods = (metric: Metric): MetricComparison =>
    compareMetric(sumMetric(days, metric), sumMetric(previousDays, metric) - sumMetric(laterMinutes, metric));
  return {
    conversations: comparePeriods('conversations'),
    newCustomers: comparePeriods('newCustomers'),
    assistantResolved: comparePeriods('assistantResolved'),
    handovers: comparePeriods('handovers'),
    days,
  };
});
