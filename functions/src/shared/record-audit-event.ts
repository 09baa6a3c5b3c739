import {
  createAuditExcerpt,
  LIMITS,
  listAuditChanges,
  truncateAuditChange,
  type AuditChange,
  type AuditEvent,
  type AuditIdentity,
  type AuditValues,
  type Project,
} from '@tafaddal/domain';
import { displayNameSchema } from '@tafaddal/domain/schemas';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { AUDIT_EVENTS, USERS } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import type { MemberTransaction } from '@server/infrastructure/operations/context';

type AuditEventInput = Pick<AuditEvent, 'type' | 'actorUserId'> &
  Partial<Omit<AuditEvent, 'subject' | 'omittedChangeCount' | 'createdAt'>>;

/** Both fields are empty for a deleted account. */
export async function readAuditIdentity(db: Firestore, userId: string): Promise<AuditIdentity> {
  const user = await readDocument(getDocumentRef(db, USERS, userId));
  return { name: displayNameSchema.safeParse(user?.displayName).data ?? '', email: user?.email ?? '' };
}

/** Reads the names outside `transaction`, so it may follow the transaction's writes. */
export async function recordAuditEvent(
  { transaction, project, now }: { transaction: Transaction; project: { ref: DocumentRef<Project> }; now: Date },
  { changes = [], ...event }: AuditEventInput,
): Promise<void> {
  const [actor, subject] = await Promise.all([
    event.actor ?? readAuditIdentity(project.ref.firestore, event.actorUserId),
    event.subjectUserId ? readAuditIdentity(project.ref.firestore, event.subjectUserId) : null,
  ]);
  transaction.create(getDocumentRef(project.ref, AUDIT_EVENTS), {
    subjectUserId: null,
    subjectLabel: null,
    before: null,
    after: null,
    ...event,
    actor,
    subject,
    changes: changes.slice(0, LIMITS.changesPerAuditEvent).map(truncateAuditChange),
    omittedChangeCount: Math.max(0, changes.length - LIMITS.changesPerAuditEvent),
    createdAt: now,
  });
}

/** Records the caller's `changes`, unless there are none. */
export async function recordAuditChanges(
  context: MemberTransaction,
  type: AuditEvent['type'],
  changes: AuditChange[],
  subjectLabel: string | null = null,
): Promise<void> {
  if (changes.length === 0) return;
  await recordAuditEvent(context, { type, actorUserId: context.caller.userId, subjectLabel, changes });
}

/** `before` is null for a new record, and `after` for a deleted one. */
export interface RecordEdit {
  label: string;
  before: AuditValues | null;
  after: AuditValues | null;
}

export function auditRecordEdit(
  context: MemberTransaction,
  kind: 'faq_entry' | 'catalog_item' | 'saved_reply',
  { label, before, after }: RecordEdit,
): Promise<void> {
  const action = !before ? 'added' : after ? 'updated' : 'deleted';
  return recordAuditChanges(context, `${kind}_${action}`, listAuditChanges(before, after), createAuditExcerpt(label));
}
