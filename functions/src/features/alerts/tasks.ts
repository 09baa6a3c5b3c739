import type { NotificationTrigger } from '@tafaddal/domain';
import { defineTask } from '@server/infrastructure/tasks/task';

/** The alerts that one run of the job fired in one project. */
export interface AlertBatch {
  batchId: string;
  conversationIds: string[];
}

export const NOTIFY_CONVERSATION_CHANGE = defineTask<{
  eventId: string;
  conversationId: string;
  triggers: NotificationTrigger[];
}>('notifyConversationChange');
export const NOTIFY_WAIT_ALERTS = defineTask<AlertBatch>('notifyWaitAlerts');
export const RESCHEDULE_WAIT_ALERTS = defineTask<object>('rescheduleWaitAlerts');
