import {
  compareMetric,
  type AnalyticsDay,
  type DailyStats,
  type Metric,
  type MetricComparison,
} from '@tafaddal/domain';
import { defineProcedure } from '@server/infrastructure/operations/define-operation';
import { readDailyStats } from './read-daily-stats';

function toAnalyticsDay({ date, counts }: DailyStats): AnalyticsDay {
  return {
    date,
    conversations: counts.conversation_opened,
    newCustomers: counts.customer_created,
    assistantResolved: counts.assistant_resolved,
    handovers: counts.handover,
  };
}

function sumMetric(days: AnalyticsDay[], metric: Metric): number {
  return days.reduce((sum, day) => sum + day[metric], 0);
}

export const getAnalytics = defineProcedure('getAnalytics', async (context) => {
  const { periodDays } = context.input;
  const bothPeriods = (await readDailyStats(context, 2 * periodDays)).map(toAnalyticsDay);
  const [previousDays, days] = [bothPeriods.slice(0, periodDays), bothPeriods.slice(periodDays)];
  const comparePeriods = (metric: Metric): MetricComparison =>
    compareMetric(sumMetric(days, metric), sumMetric(previousDays, metric));
  return {
    conversations: comparePeriods('conversations'),
    newCustomers: comparePeriods('newCustomers'),
    assistantResolved: comparePeriods('assistantResolved'),
    handovers: comparePeriods('handovers'),
    days,
  };
});
