import { changeCustomerContact } from '@server/features/customers/change-contact';
import type { ContactChangeEvent } from '@server/infrastructure/channels/inbound-event';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { PROJECTS } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { resolveContact, type SourceChannel } from './resolve-contact';

/** Does nothing for a contact who is no customer. */
export function applyContactChange(
  { db, clock }: Dependencies,
  source: SourceChannel,
  event: ContactChangeEvent,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const [project, holder] = await Promise.all([
      readDocument(getDocumentRef(db, PROJECTS, source.projectId), transaction),
      resolveContact(db, source, event, transaction),
    ]);
    if (!project || holder.isNew) return;
    await changeCustomerContact({ transaction, project, now: clock.now() }, { holder, kind: source.kind }, event);
  });
}
