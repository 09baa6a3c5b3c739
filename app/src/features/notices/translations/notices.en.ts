import type { noticesErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '@/infrastructure/i18n/translation-types';

export const noticesEn = {
  tell: 'Tell the customer',
  text: 'Message',
  send: 'Send',
  call: 'Call the customer',
  saved: { shop: 'Order saved', clinic: 'Appointment booked' },
  sent: 'The message was sent to the customer.',
  queued: 'The message is waiting to be sent.',
  notSent: 'The message has not been sent.',
  failed: 'The channel did not confirm the message. See the conversation for the reason, or call.',
  confirmation: { label: 'Send the customer a confirmation', submit: 'Save and send confirmation' },
  routes: {
    text: 'It goes through {{channel}}.',
    hosted: 'It goes through {{channel}}, so the customer sees it only when they open the chat.',
    template:
      'The customer has not written in the last 24 hours, so this goes through {{channel}} as a fixed template, which Meta charges for.',
  },
  unreachable: 'No message can be sent now',
  obstacles: {
    no_channel:
      'The customer has not written in the last 24 hours. After that a message needs their number and a connected WhatsApp channel.',
    no_access: 'The customer’s conversation is outside your inbox.',
    template_not_approved:
      'The customer has not written in the last 24 hours, and the WhatsApp template is not available. Its status is in Settings, under Channels.',
    customer_blocked: 'This customer is blocked.',
  },
  templates: {
    title: 'Message templates',
    description: 'Tafaddal creates these to reach a customer after 24 hours. Meta usually reviews them within a day.',
    problem:
      'See the reason in WhatsApp Manager, under Message templates, and check that the access token may manage them.',
    kinds: {
      order_confirmed: 'Order confirmed',
      order_ready: 'Order ready',
      order_cancelled: 'Order cancelled',
      appointment_confirmed: 'Appointment confirmed',
      appointment_moved: 'Appointment moved',
      appointment_cancelled: 'Appointment cancelled',
      appointment_reminder: 'Appointment reminder',
    },
    statuses: {
      approved: 'Approved',
      pending: 'In review',
      rejected: 'Rejected',
      paused: 'Paused',
      missing: 'Not created',
    },
  },
  reminders: {
    title: 'Reminders',
    label: 'Remind patients on WhatsApp',
    description: 'One message the day before, from 10 am to 8 pm, with buttons to confirm, change or opt out.',
    ownerOnly: 'Only the owner can change this.',
    noChannel: 'Reminders need a connected WhatsApp number. Add one in Channels.',
    confirmTitle: 'Turn on reminders?',
    confirmMessage:
      'Meta charges your WhatsApp account for each reminder. Patients must have agreed to receive WhatsApp messages from {{name}}, so ask them when they book.',
    confirm: 'Turn on',
  },
  errors: {
    notice_outdated: 'The record has changed, so this message no longer applies.',
    notice_unreachable: 'No channel can reach this customer now.',
  } satisfies ErrorTranslations<typeof noticesErrors>,
} as const;
