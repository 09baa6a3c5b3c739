import * as z from 'zod';
import type { HoursRange } from './business-hours';

export const PROJECT_SCHEMA_VERSION = 1;
export const DEFAULT_WAIT_THRESHOLD_MIN = 10;

export const projectTypeSchema = z.enum(['shop', 'clinic']);
export type ProjectType = z.infer<typeof projectTypeSchema>;

export interface Project {
  ownerId: string;
  name: string;
  type: ProjectType;
  timezone: string;
  currency: string;
  hours: HoursRange[];
  businessInfo: string;
  /** Incremented by every change to what the assistant answers from. */
  knowledgeVersion: number;
  waitThresholdMin: number;
  aiConsentAt: Date | null;
  aiConsentUserId: string | null;
  aiDisclosureId: string | null;
  limits: { aiRequestsPerDay: number; members: number };
  deletionScheduledAt: Date | null;
  schemaVersion: number;
  createdAt: Date;
}
