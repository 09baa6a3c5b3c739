import { defineTask } from '@server/infrastructure/tasks/task';

/** Copies a reminder's failure, or its late delivery, to its appointment. */
export const RECORD_REMINDER_DELIVERY = defineTask<{ appointmentId: string }>('recordReminderDelivery');
