import type { Feature } from '@server/infrastructure/feature';
import { aggregateAnalytics } from './aggregate-analytics';
import { getAnalytics } from './get-analytics';
import { getPerformance } from './get-performance';

export const analyticsFeature: Feature = { operations: [getAnalytics, getPerformance], jobs: [aggregateAnalytics] };
