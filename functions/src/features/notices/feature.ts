import type { Feature } from '@server/infrastructure/feature';
import { previewRecordNotice } from './preview-record-notice';
import { recordReminderDelivery } from './record-reminder-delivery';
import { setCustomerReminders, setRemindersEnabled } from './reminder-settings';
import { sendRecordNotice } from './send-record-notice';
import { sendReminders } from './send-reminders';

export const noticesFeature: Feature = {
  operations: [previewRecordNotice, sendRecordNotice, setCustomerReminders, setRemindersEnabled],
  tasks: [recordReminderDelivery],
  jobs: [sendReminders],
};
