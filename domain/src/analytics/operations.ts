import * as z from 'zod';
import type { EncodedFile } from '../encoded-file';
import { defineOperation } from '../operations/definition';
import { localDateSchema, localeSchema } from '../operations/fields';
import { RECORD_KINDS } from './record-kind';
import {
  PERIOD_DAYS,
  type AnalyticsReport,
  type EmployeePerformance,
  type SalesReport,
  type VisitsReport,
} from './report';

const periodShape = { periodDays: z.literal(PERIOD_DAYS) };

export const analyticsOperations = {
  getAnalytics: defineOperation('analytics', periodShape).withOutput<AnalyticsReport>(),
  getPerformance: defineOperation('analytics', periodShape).withOutput<{ employees: EmployeePerformance[] }>(),
  /** Also requires `orders`. */
  getSales: defineOperation('analytics', periodShape).withOutput<SalesReport>(),
  /** Also requires `appointments`. */
  getVisits: defineOperation('analytics', periodShape).withOutput<VisitsReport>(),
  /** Also requires `canReadRecords`. `locale` defaults to the caller's. */
  exportRecords: defineOperation('analytics', {
    kind: z.enum(RECORD_KINDS),
    from: localDateSchema,
    to: localDateSchema,
    locale: localeSchema.optional(),
  }).withOutput<EncodedFile & { recordCount: number }>(),
};
