import type { AuditEvent, Project } from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { AUDIT_EVENTS } from '@server/infrastructure/firestore/collections';
import { getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';

export function appendAuditEvent(
  { transaction, project, now }: { transaction: Transaction; project: { ref: DocumentRef<Project> }; now: Date },
  event: Pick<AuditEvent, 'type' | 'actorUserId'> & Partial<Omit<AuditEvent, 'createdAt'>>,
): void {
  transaction.create(getDocumentRef(project.ref, AUDIT_EVENTS), {
    subjectUserId: null,
    subjectLabel: null,
    before: null,
    after: null,
    ...event,
    createdAt: now,
  });
}
