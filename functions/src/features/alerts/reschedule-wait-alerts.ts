import { CONVERSATIONS } from '../../infrastructure/firestore/collections';
import { processDocuments } from '../../infrastructure/firestore/process-documents';
import { getCollection } from '../../infrastructure/firestore/references';
import { defineTaskHandler } from '../../infrastructure/tasks/task-handler';
import { applyConversationEvent } from '../conversations/apply-conversation-event';
import { runConversationTransaction } from '../conversations/run-conversation-transaction';
import { RESCHEDULE_WAIT_ALERTS } from './tasks';

export const rescheduleWaitAlerts = defineTaskHandler(RESCHEDULE_WAIT_ALERTS, (dependencies) => {
  const pendingAlerts = getCollection(dependencies.projectRef, CONVERSATIONS).where('alertDueAt', '>', new Date(0));
  return processDocuments(pendingAlerts.orderBy('alertDueAt'), ({ ref }) =>
    runConversationTransaction(dependencies, ref, (context, conversation) =>
      applyConversationEvent(context, conversation, { type: 'threshold_changed' }),
    ),
  );
});
