import { defineTask } from '../../infrastructure/tasks/task';

export const RESCHEDULE_WAIT_ALERTS = defineTask<object>('rescheduleWaitAlerts');
