import { deleteRecordDraft } from '@server/features/conversations/record-draft';
import { runConversationTransaction } from '@server/features/conversations/run-conversation-transaction';
import { CONVERSATIONS } from '@server/infrastructure/firestore/collections';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { getCollection } from '@server/infrastructure/firestore/references';
import { defineTaskHandler } from '@server/infrastructure/tasks/task-handler';
import { DELETE_RECORD_DRAFTS } from './tasks';

export const deleteRecordDrafts = defineTaskHandler(DELETE_RECORD_DRAFTS, (dependencies) => {
  const query = getCollection(dependencies.projectRef, CONVERSATIONS).where('draftId', '>', '').orderBy('draftId');
  return processDocuments(query, ({ ref }) =>
    runConversationTransaction(dependencies, ref, (context, conversation) => {
      // A retry may run after consent was granted again.
      if (!context.project.aiConsentAt) deleteRecordDraft(context, conversation);
    }),
  );
});
