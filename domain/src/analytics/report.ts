import type { ItemTotal } from '../orders/order-totals';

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

export type AnalyticsDay = { date: string; assistantResolvedWithStaff: number } & Record<Metric, number>;
export type AnalyticsReport = Record<Metric, MetricComparison> & { days: AnalyticsDay[] };

export interface EmployeePerformance {
  userId: string;
  conversationCount: number;
  medianFirstResponseMs: number | null;
}

export interface CurrencySales {
  currency: string;
  sales: MetricComparison;
  /** What is owed now, on orders of any date. */
  unpaidAmount: number;
  unpaidOrderCount: number;
}

export interface SalesReport {
  /** The project's currency, and then each earlier one that has an amount. */
  currencies: CurrencySales[];
  bestSellers: ItemTotal[];
  /** Whether `bestSellers` covers only the newest `LIMITS.summarizedOrderCount` orders of the period. */
  isTruncated: boolean;
}

export interface VisitsReport {
  visits: MetricComparison;
  /** Of the appointments marked done or no-show; null if there are none. */
  noShowPercent: { current: number | null; previous: number | null };
}

export function compareMetric(current: number, previous: number): MetricComparison {
  return { current, previous, changePercent: previous === 0 ? null : ((current - previous) * 100) / previous };
}
