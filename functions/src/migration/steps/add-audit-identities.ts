import type { AuditIdentity } from '@tafaddal/domain';
import { AUDIT_EVENTS, STAFF } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import { readAuditIdentity } from '@server/shared/record-audit-event';
import { defineMigrationStep } from '../migration-step';

/** Release 1 stored no names. Those in `staff` are what its log showed, also for a former member. */
export const addAuditIdentities = defineMigrationStep({
  name: 'Add names and addresses to the audit log',
  createQuery: ({ project }) => getCollection(project.ref, AUDIT_EVENTS),
  isOutdated: ({ actor }) => !actor,
  async migrateDocument({ db, project, transaction }, { ref, actorUserId, subjectUserId }) {
    async function readIdentity(userId: string): Promise<AuditIdentity> {
      const [{ email }, staff] = await Promise.all([
        readAuditIdentity(db, userId),
        readDocument(getDocumentRef(project.ref, STAFF, userId)),
      ]);
      return { name: staff?.displayName ?? '', email };
    }
    const subject = subjectUserId ? await readIdentity(subjectUserId) : null;
    transaction.update(ref, { actor: await readIdentity(actorUserId), subject });
  },
});
