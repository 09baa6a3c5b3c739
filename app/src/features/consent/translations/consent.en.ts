import type { consentErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '@/infrastructure/i18n/translation-types';

export const consentEn = {
  form: {
    title: 'Do you approve the use of AI?',
    project: 'For the assistant to answer your customers at any hour, we send message text to an outside service.',
    member: 'For the assistant to understand your requests, we send their text to an outside service.',
    approve: 'Approve',
    decline: 'Decline',
  },
  disclosure: {
    recipient: { title: 'Who receives the text' },
    sent: {
      title: 'What is sent',
      shop: 'Your business info, hours, prices and FAQ, and the text of the message, including any name or address that a customer types.',
      clinic:
        'Your business info, hours, prices and FAQ, and the text of the message, including any name, address or symptom that a customer types.',
      member:
        'What you type or dictate to the assistant, including any name that you mention. The business’s type and hours, and the local time.',
    },
    neverSent: {
      title: 'What is never sent',
      project: 'Customers’ contact details, orders, appointments, attachments and earlier conversations.',
      member: 'Customers’ contact details, orders, appointments and conversations.',
      redaction:
        'In the text, we hide email addresses, numbers of 7 digits or more, such as phones and cards, and a code marked CVV or PIN. A number that is spelled out, or reads as a price, quantity or date, stays.',
    },
    withdrawal: {
      title: 'You decide',
      project: 'Withdraw your approval in Settings whenever you like. The inbox works without it.',
      member: 'Withdraw your approval in your profile whenever you like. The rest of the app works without it.',
    },
  },
  missing: {
    absent: {
      title: 'The assistant is off',
      owner: 'It works only after you approve the use of AI.',
      employee: 'It works only after {{owner}} approves the use of AI.',
    },
    outdated: {
      title: 'The assistant has stopped',
      owner: 'The AI service or what is sent to it has changed. Nothing is sent until you approve again.',
      employee: 'The AI service or what is sent to it has changed. Nothing is sent until {{owner}} approves again.',
    },
    namedOwner: 'the owner ({{name}})',
    unnamedOwner: 'the owner',
    review: 'Review and approve',
  },
  settings: {
    approvedTitle: 'The use of AI is approved',
    approvedBy: 'By {{name}}, on {{date}}',
    channels: 'Channels that the assistant answers',
    activeChannels: '{{activeCount}} of {{channelCount}}',
    noChannels: 'No channel is connected yet',
    activity: 'Every request sent to the AI service',
    disclosure: 'How your data is used',
  },
  offer: {
    title: 'The assistant is not answering customers yet',
    message: 'Approval turns no channel on by itself. Turn them all on now, or choose them one by one below.',
    enable: 'Turn on for all channels',
    done: 'The assistant now answers on all channels',
  },
  usage: {
    title: 'Requests today',
    count: '{{used}} of {{limit}}',
    hint: 'At the limit, new messages go to Waiting. The count restarts at {{time}}.',
    exhausted: 'The limit is reached, so new messages go to Waiting until {{time}}.',
  },
  withdraw: {
    action: 'Withdraw approval',
    title: 'Withdraw the approval of AI?',
    message: 'The assistant stops at once, on every channel and for the whole team.',
    conversations_zero: 'No conversation is with it now.',
    conversations_one: '{{count}} conversation moves to Waiting.',
    conversations_other: '{{count}} conversations move to Waiting.',
    confirm: 'Withdraw',
    done: 'Approval withdrawn. The assistant has stopped.',
  },
  member: {
    title: 'Your use of the assistant',
    approved: 'On {{date}} you approved sending what you ask the assistant to the AI service.',
    notApproved: 'You have not approved the use of AI. The assistant asks for your approval when you open it.',
    openAssistant: 'Open the assistant',
    withdraw: 'Withdraw my approval',
    withdrawTitle: 'Withdraw your approval?',
    withdrawMessage: 'You cannot ask the assistant until you approve again. Its replies to customers continue.',
    withdrawn: 'Your approval is withdrawn',
    declinedTitle: 'The assistant is off for you',
    declinedMessage: 'Nothing was sent. The rest of the app works as usual, and you can approve whenever you like.',
  },
  activity: {
    description: 'Every request sent to the AI service, newest first. The log keeps no message text.',
    emptyTitle: 'Nothing has been sent yet',
    emptyMessage: 'Each request appears here as it is sent. Try a question in the FAQ to see one.',
    openFaq: 'Open the FAQ',
    purposes: {
      customer_reply: 'Reply to a customer',
      preview: 'Trial question',
      staff_assistant: 'Staff request',
      translation: 'Translation into Arabic',
    },
    outcomes: {
      sent: 'Sent',
      completed: 'Completed',
      timeout: 'Timed out',
      rate_limited: 'Service busy',
      refused: 'Refused',
      malformed: 'Unreadable reply',
      failed: 'Failed',
    },
    messages_one: '{{count}} message',
    messages_other: '{{count}} messages',
    duration: '{{seconds}} sec',
  },
  errors: {
    ai_consent_required: 'The owner must approve the use of AI first.',
    member_ai_consent_required: 'Approve the use of AI before asking the assistant.',
    ai_disclosure_outdated: 'The AI service has changed. Read the details and approve again.',
    ai_daily_limit_reached: 'The assistant has reached its limit for today. It resumes tomorrow.',
    assistant_unavailable: 'Assistant unavailable, try again',
  } satisfies ErrorTranslations<typeof consentErrors>,
} as const;
