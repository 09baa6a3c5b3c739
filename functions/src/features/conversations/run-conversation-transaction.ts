import type { Conversation } from '@tafaddal/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { Clock } from '@server/infrastructure/clock';
import { getParentProjectRef } from '@server/infrastructure/firestore/collections';
import { readDocuments, type Stored } from '@server/infrastructure/firestore/read';
import type { DocumentRef } from '@server/infrastructure/firestore/references';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { runExclusively } from '@server/infrastructure/run-exclusively';

/** A task's or job's transaction on the current state of a conversation. Returns null if that has been deleted. */
export function runConversationTransaction<Result>(
  { db, clock }: { db: Firestore; clock: Clock },
  ref: DocumentRef<Conversation>,
  update: (context: ProjectTransaction, conversation: Stored<Conversation>) => Result | Promise<Result>,
): Promise<Result | null> {
  return runExclusively(ref.path, () =>
    db.runTransaction(async (transaction) => {
      const [project, conversation] = await readDocuments([getParentProjectRef(ref), ref], transaction);
      return project && conversation && update({ transaction, project, now: clock.now() }, conversation);
    }),
  );
}
