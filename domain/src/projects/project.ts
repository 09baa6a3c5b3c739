import type { StorageLevel } from '../attachments/storage';
import type { PassageTranslation } from '../knowledge/passages';
import type { Revisioned } from '../operations/revision';
import type { HoursException, HoursRange } from './business-hours';

export const PROJECT_SCHEMA_VERSION = 2;
export const DEFAULT_WAIT_THRESHOLD_MIN = 10;

export const PROJECT_TYPES = ['shop', 'clinic'] as const;
export type ProjectType = (typeof PROJECT_TYPES)[number];

/** The collection of a project's records, which is also the name of their permission. */
export const PROJECT_RECORD_KINDS = { shop: 'orders', clinic: 'appointments' } as const;

export interface Project extends Revisioned {
  ownerId: string;
  name: string;
  type: ProjectType;
  timezone: string;
  currency: string;
  /** The values that `currency` had before, oldest first. Absent until it first changes. */
  previousCurrencies?: string[];
  hours: HoursRange[];
  /** Absent until the first exception is saved. */
  hoursExceptions?: HoursException[];
  businessInfo: string;
  passageTranslations?: PassageTranslation[];
  /** Read it with `getUrgentReply`. */
  urgentReply?: string;
  /** Incremented by every change to what the assistant answers from. */
  knowledgeVersion: number;
  waitThresholdMin: number;
  remindersEnabled?: boolean;
  /** Set by the first order with a `paidAmount` above 0. Until then the app labels no order as unpaid. */
  hasPayments?: boolean;
  aiConsentAt: Date | null;
  aiConsentUserId: string | null;
  aiDisclosureId: string | null;
  limits: { aiRequestsPerDay: number; members: number; storageBytes?: number };
  /** `normal` while absent. */
  storageLevel?: StorageLevel;
  /** The earlier of `ownDeletionScheduledAt` and the owner's `deletionScheduledAt`. */
  deletionScheduledAt: Date | null;
  /** Set by `deleteProject`. */
  ownDeletionScheduledAt?: Date | null;
  /** When a customer's erasure last began or ended. A change makes devices delete what they have cached. */
  lastErasureAt?: Date;
  schemaVersion: number;
  createdAt: Date;
}

const DEFAULT_URGENT_REPLIES: Record<ProjectType, string> = {
  shop: '',
  clinic:
    'وصلت رسالتك إلى فريقنا كحالة عاجلة. إذا كانت الحالة لا تحتمل الانتظار، فتوجّه فوراً إلى أقرب قسم طوارئ أو اتصل بالإسعاف.',
};

/** The text of an `urgent` handover. If it is empty, the ordinary holding line is sent. */
export function getUrgentReply({ type, urgentReply }: Pick<Project, 'type' | 'urgentReply'>): string {
  return urgentReply || DEFAULT_URGENT_REPLIES[type];
}
