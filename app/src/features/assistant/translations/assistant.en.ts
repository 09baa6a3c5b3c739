import type { assistantErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '@/infrastructure/i18n/translation-types';

export const assistantEn = {
  welcome: {
    title: 'How can I help?',
    message: 'Ask about your customers, or tell me what to do. Nothing changes until you confirm.',
    noAccess: 'For me to help, ask the owner for access to conversations, orders or appointments.',
  },
  suggestionsLabel: 'Suggested questions',
  suggestions: {
    waiting: 'Who is waiting?',
    unread: 'Unread conversations',
    newOrders: 'Show new orders',
    latestOrder: 'What is the latest order?',
    todayAppointments: 'Today’s appointments',
    nextAppointment: 'When is the next appointment?',
  },
  examples: {
    title: 'You can also say',
    contact: '“What is Noura’s number?”',
    orders: '“Mark order 1007 ready”',
    appointments: '“Book Noura tomorrow at 10”',
    inbox: '“Send Noura: we are expecting you”',
  },
  newChat: 'New chat',
  thinking: 'Working on it…',
  retry: 'Try again',
  composer: {
    label: 'Your request',
    placeholder: 'Ask or request…',
    offlinePlaceholder: 'I need a connection',
    send: 'Send',
  },
  dictation: {
    start: 'Dictate',
    stop: 'Stop dictation',
    listening: 'Listening…',
    failures: {
      permission_denied: 'The microphone is not allowed. Type your request, or allow it in your device settings.',
      unavailable:
        'This device can’t turn English speech into text by itself. Use the microphone on your keyboard, or type.',
      no_speech: 'I didn’t hear anything. Try again, or type your request.',
      failed: 'Dictation stopped. Try again, or type your request.',
    },
  },
  cards: {
    choose: 'Choose',
    unavailable: 'This is no longer available to you.',
    noPhone: 'No phone number',
    waitDuration: 'Waiting for {{duration}}',
  },
  action: {
    titles: {
      update_order: 'Change the status of order {{number}}',
      create_appointment: 'Book an appointment',
      move_appointment: 'Move appointment to {{time}}',
      cancel_appointment: 'Cancel the appointment',
      send_message: 'Send a message',
    },
    before: 'From',
    after: 'To',
    notice: 'Nothing changes until you confirm.',
    messageNotice: 'Nothing is sent until you confirm. Sending assigns the conversation to you.',
    done: {
      update_order: 'Order updated',
      create_appointment: 'Appointment booked',
      move_appointment: 'Appointment moved',
      cancel_appointment: 'Appointment cancelled',
      send_message: 'Message sent',
    },
    delivery: { queued: 'Sending the message…', failed: 'The message was not delivered. Open it to retry.' },
    cancelled: 'Cancelled. Nothing was changed.',
    keepAppointment: 'Keep it',
    appointmentKept: 'Suggestion withdrawn. The appointment was not changed.',
    open: 'Open',
  },
  errors: {
    action_expired: 'This suggestion has expired. Ask again.',
    action_record_changed: 'The details changed after this was suggested. Ask again.',
    action_not_pending: 'This was already confirmed or cancelled.',
  } satisfies ErrorTranslations<typeof assistantErrors>,
} as const;
