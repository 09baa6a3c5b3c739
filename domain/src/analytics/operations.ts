import * as z from 'zod';
import { defineOperation } from '../operations/definition';
import { PERIOD_DAYS, type AnalyticsReport, type EmployeePerformance } from './report';

const periodShape = { periodDays: z.literal(PERIOD_DAYS) };

export const analyticsOperations = {
  getAnalytics: defineOperation('analytics', periodShape).withOutput<AnalyticsReport>(),
  getPerformance: defineOperation('analytics', periodShape).withOutput<{ employees: EmployeePerformance[] }>(),
};
