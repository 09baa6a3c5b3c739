import * as z from 'zod';
import { defineOperation } from '../operations/definition';
import type { AnalyticsReport, EmployeePerformance } from './report';

export const PERIOD_DAYS = [7, 30, 90] as const;
export type PeriodDays = (typeof PERIOD_DAYS)[number];

const periodShape = { periodDays: z.literal(PERIOD_DAYS) };

export const analyticsOperations = {
  getAnalytics: defineOperation('analytics', periodShape).withOutput<AnalyticsReport>(),
  getPerformance: defineOperation('analytics', periodShape).withOutput<{ employees: EmployeePerformance[] }>(),
};
