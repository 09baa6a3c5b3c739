import type { NotificationTrigger, Project, Schedule } from '@tafaddal/domain';
import { defineTask } from '@server/infrastructure/tasks/task';

/** The alerts that one run of the job fired in one project. */
export interface AlertBatch {
  batchId: string;
  conversationIds: string[];
}

/** What a notification's text and priority need of a project. */
export type NotifyingProject = Pick<Project, 'name' | 'type'> & Schedule;

export const NOTIFY_CONVERSATION_CHANGE = defineTask<{
  eventId: string;
  conversationId: string;
  /** A copy from the time of the change, which saves the task a read. */
  project: NotifyingProject;
  triggers: NotificationTrigger[];
}>('notifyConversationChange');
export const NOTIFY_WAIT_ALERTS = defineTask<AlertBatch>('notifyWaitAlerts');
export const RESCHEDULE_WAIT_ALERTS = defineTask<object>('rescheduleWaitAlerts');
