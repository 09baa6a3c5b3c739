export const PERIOD_DAYS = [7, 30, 90] as const;
export type PeriodDays = (typeof PERIOD_DAYS)[number];

export const METRICS = ['conversations', 'newCustomers', 'assistantResolved', 'handovers'] as const;
export type Metric = (typeof METRICS)[number];

export interface MetricComparison {
  current: number;
  previous: number;
  /** Null when `previous` is 0. */
  changePercent: number | null;
}

export type AnalyticsDay = { date: string } & Record<Metric, number>;
export type AnalyticsReport = Record<Metric, MetricComparison> & { days: AnalyticsDay[] };

export interface EmployeePerformance {
  userId: string;
  conversationCount: number;
  medianFirstResponseMs: number | null;
}

export function compareMetric(current: number, previous: number): MetricComparison {
  return { current, previous, changePercent: previous === 0 ? null : ((current - previous) * 100) / previous };
}
