import { applyConversationEvent } from '@server/features/conversations/apply-conversation-event';
import { runConversationTransaction } from '@server/features/conversations/run-conversation-transaction';
import { CONVERSATIONS } from '@server/infrastructure/firestore/collections';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { getCollection } from '@server/infrastructure/firestore/references';
import { defineTaskHandler } from '@server/infrastructure/tasks/task-handler';
import { RESCHEDULE_WAIT_ALERTS } from './tasks';

export const rescheduleWaitAlerts = defineTaskHandler(RESCHEDULE_WAIT_ALERTS, async (dependencies) => {
  const conversations = getCollection(dependencies.projectRef, CONVERSATIONS);
  for (const deadlineField of ['replyDueAt', 'alertDueAt']) {
    await processDocuments(conversations.where(deadlineField, '>', new Date(0)).orderBy(deadlineField), ({ ref }) =>
      runConversationTransaction(dependencies, ref, (context, conversation) =>
        applyConversationEvent(context, conversation, { type: 'threshold_changed' }),
      ),
    );
  }
});
