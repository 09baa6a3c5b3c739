import { applyConversationEvent } from '@server/features/conversations/apply-conversation-event';
import { runConversationTransaction } from '@server/features/conversations/run-conversation-transaction';
import { CONVERSATIONS } from '@server/infrastructure/firestore/collections';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { getCollection } from '@server/infrastructure/firestore/references';
import { defineTaskHandler } from '@server/infrastructure/tasks/task-handler';
import { RESCHEDULE_WAIT_ALERTS } from './tasks';

export const rescheduleWaitAlerts = defineTaskHandler(RESCHEDULE_WAIT_ALERTS, (dependencies) => {
  const pendingAlerts = getCollection(dependencies.projectRef, CONVERSATIONS).where('alertDueAt', '>', new Date(0));
  return processDocuments(pendingAlerts.orderBy('alertDueAt'), ({ ref }) =>
    runConversationTransaction(dependencies, ref, (context, conversation) =>
      applyConversationEvent(context, conversation, { type: 'threshold_changed' }),
    ),
  );
});
