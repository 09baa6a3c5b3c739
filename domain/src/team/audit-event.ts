import type { AuditChange } from './audit-changes';
import type { Grant } from './member';

/** Each type with the category that filters it. The type check names the icon and texts that a new row needs. */
const AUDIT_EVENT_CATEGORIES = {
  project_created: 'business',
  project_deletion_scheduled: 'business',
  project_deletion_cancelled: 'business',
  member_invited: 'team',
  invitation_updated: 'team',
  invitation_resent: 'team',
  invitation_revoked: 'team',
  /** Its inviter, who is `actorUserId`, could no longer issue it. */
  invitation_voided: 'team',
  /** It had expired, and a new invitation needed its slot in `limits.members`. */
  invitation_evicted: 'team',
  invitation_accepted: 'team',
  invitation_declined: 'team',
  member_updated: 'team',
  member_removed: 'team',
  member_left: 'team',
  ownership_transferred: 'team',
  ai_consent_granted: 'ai',
  ai_consent_withdrawn: 'ai',
  member_ai_consent_granted: 'ai',
  member_ai_consent_withdrawn: 'ai',
  channel_connected: 'channels',
  channel_disconnected: 'channels',
  channel_assistant_enabled: 'channels',
  channel_assistant_disabled: 'channels',
  business_details_updated: 'business',
  business_hours_updated: 'business',
  business_info_updated: 'business',
  reminders_enabled: 'business',
  reminders_disabled: 'business',
  old_attachments_deleted: 'business',
  faq_entry_added: 'faq',
  faq_entry_updated: 'faq',
  faq_entry_deleted: 'faq',
  faq_imported: 'faq',
  catalog_item_added: 'catalog',
  catalog_item_updated: 'catalog',
  catalog_item_deleted: 'catalog',
  catalog_imported: 'catalog',
  orders_exported: 'exports',
  appointments_exported: 'exports',
  customers_exported: 'exports',
  /** An event about a customer never names them, because the log outlives their erasure. */
  customer_blocked: 'customers',
  customer_unblocked: 'customers',
  customers_merged: 'customers',
  customer_erased: 'customers',
  saved_reply_added: 'savedReplies',
  saved_reply_updated: 'savedReplies',
  saved_reply_deleted: 'savedReplies',
} as const;

export type AuditEventType = keyof typeof AUDIT_EVENT_CATEGORIES;
export type AuditCategory = (typeof AUDIT_EVENT_CATEGORIES)[AuditEventType];

export function listAuditCategories(): AuditCategory[] {
  return [...new Set(Object.values(AUDIT_EVENT_CATEGORIES))];
}

export function listAuditEventTypes(category: AuditCategory): string[] {
  return Object.entries(AUDIT_EVENT_CATEGORIES).flatMap(([type, value]) => (value === category ? type : []));
}

/** A person at the time of an event. They choose `name`, whereas `email` is verified. */
export interface AuditIdentity {
  name: string;
  email: string;
}

export interface AuditEvent {
  type: AuditEventType;
  actorUserId: string;
  /** Absent in an event of release 1, until the migration. */
  actor?: AuditIdentity;
  /** Both are set when the subject is a member. */
  subjectUserId: string | null;
  subject?: AuditIdentity | null;
  /** The subject's e-mail address, or the name of a channel, AI provider or record. Never a secret. */
  subjectLabel: string | null;
  /** Not a name, because a reader of the log may lack access to the customer. */
  customerId?: string | null;
  before: Grant | null;
  after: Grant | null;
  changes?: AuditChange[];
  /** The changes beyond `LIMITS.changesPerAuditEvent`. */
  omittedChangeCount?: number;
  createdAt: Date;
}
