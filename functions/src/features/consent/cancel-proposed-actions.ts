import { ASSISTANT_ACTIONS } from '@server/infrastructure/firestore/collections';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { defineTaskHandler } from '@server/infrastructure/tasks/task-handler';
import { CANCEL_PROPOSED_ACTIONS } from './tasks';

export const cancelProposedActions = defineTaskHandler(CANCEL_PROPOSED_ACTIONS, async ({ db, projectRef, payload }) => {
  const proposedActions = getCollection(projectRef, ASSISTANT_ACTIONS).where('state', '==', 'proposed');
  const query = payload.userId ? proposedActions.where('userId', '==', payload.userId) : proposedActions;
  await processDocuments(query, ({ ref }) =>
    db.runTransaction(async (transaction) => {
      const action = await readDocument(ref, transaction);
      if (action?.state === 'proposed') transaction.update(ref, { state: 'cancelled' });
    }),
  );
});
