import type { Revisioned } from '../operations/revision';
import type { HoursException, HoursRange } from './business-hours';

export const PROJECT_SCHEMA_VERSION = 2;
export const DEFAULT_WAIT_THRESHOLD_MIN = 10;

export const PROJECT_TYPES = ['shop', 'clinic'] as const;
export type ProjectType = (typeof PROJECT_TYPES)[number];

export interface Project extends Revisioned {
  ownerId: string;
  name: string;
  type: ProjectType;
  timezone: string;
  currency: string;
  hours: HoursRange[];
  /** Absent until the first exception is saved. */
  hoursExceptions?: HoursException[];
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
