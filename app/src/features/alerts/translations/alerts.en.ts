import type { alertsErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '@/infrastructure/i18n/translation-types';

export const alertsEn = {
  namedCustomer: 'Has waited more than {{threshold}}.',
  oneCustomer: 'A customer has waited more than {{threshold}}.',
  severalCustomers: 'Several customers have waited more than {{threshold}}.',
  open: 'View',
  events: {
    urgent: 'Urgent: needs a person',
    handovers: 'Needs a person',
    assignments: 'Assigned to you',
    messages: 'New message',
    failedReplies: 'Your reply failed',
    waitAlerts: 'Has waited too long',
  },
  prompt: 'Get a notification the moment a customer needs you.',
  turnOn: 'Turn on',
  settings: {
    title: 'Notifications',
    description: 'Outside business hours they are silent, unless urgent.',
    handovers: 'A customer needs a person',
    assignments: 'An assignment to me',
    messages: 'A message in my conversation',
    failedReplies: 'My reply fails',
    waitAlerts: 'A customer waits too long',
    waitAlertEmails: 'Alert me by email',
    waitAlertEmailsHint: 'When a customer waits too long',
  },
  device: {
    title: 'This device',
    loading: 'Checking…',
    on: 'Turned on',
    off: 'Turned off',
    failed: 'We could not confirm that notifications reach it. Check your connection.',
    denied: 'Notifications are blocked. Allow them for Tafaddal in the browser’s or phone’s settings.',
    needs_install:
      'To get notifications on an iPhone or iPad, tap Share, then Add to Home Screen, and open Tafaddal from there.',
    unsupported: 'This browser has no notifications. Keep Tafaddal open, or use another browser.',
    not_configured:
      'Alerts arrive only while Tafaddal is open. Whoever runs the service can turn on push notifications.',
  },
  test: {
    action: 'Send a test',
    sent: 'Test notification sent',
    title: 'Test notification',
    body: 'Notifications reach this device while Tafaddal is running.',
  },
  channels: { audible: 'Conversations', silent: 'Outside business hours' },
  errors: {
    push_service_unsupported: 'We cannot send notifications to this browser. Try Chrome, Edge, Firefox or Safari.',
    push_unavailable: 'The browser’s notification service did not respond. Try again in a moment.',
  } satisfies ErrorTranslations<typeof alertsErrors>,
} as const;
