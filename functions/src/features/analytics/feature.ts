import type { Feature } from '@server/infrastructure/feature';
import { aggregateAnalytics } from './aggregate-analytics';
import { exportRecords } from './export/export-records';
import { getAnalytics } from './get-analytics';
import { getPerformance } from './get-performance';
import { getSales } from './get-sales';
import { getVisits } from './get-visits';

export const analyticsFeature: Feature = {
  operations: [getAnalytics, getPerformance, getSales, getVisits, exportRecords],
  jobs: [aggregateAnalytics],
};
