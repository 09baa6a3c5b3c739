import type { knowledgeErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '@/infrastructure/i18n/translation-types';

export const knowledgeEn = {
  entryCount_one: '{{count}} question',
  entryCount_other: '{{count}} questions',
  search: 'Search the FAQ',
  add: 'Add a question',
  empty: {
    title: 'No questions yet',
    message:
      'The assistant answers only from what you write here and in your business info. Start with what customers ask most.',
  },
  suggestions: {
    location: 'Where are you located?',
    payment: 'How can I pay?',
    shop: 'Do you deliver?',
    clinic: 'Do you accept insurance?',
  },
  editor: {
    newTitle: 'New question',
    editTitle: 'Edit question',
    question: 'Question',
    answer: 'Answer',
    conversationHint: 'Any customer may receive both texts as written. Remove names and personal details.',
    answerHint: 'Customers get the question and the answer word for word.',
    saved: 'Question saved',
    delete: 'Delete question',
    deleteTitle: 'Delete this question?',
    deleteMessage: 'The assistant will no longer answer from it.',
    deleted: 'Question deleted',
  },
  unanswered: {
    description: 'Customers asked these and the assistant had no answer. Add one, and it answers next time.',
    staffReply: 'Your team’s reply',
    noReply: 'Your team has not replied',
    add: 'Add to FAQ',
    dismiss: 'Dismiss',
    openConversation: 'Open the conversation',
    more: 'Older questions appear as you add or dismiss these.',
    emptyTitle: 'No unanswered questions',
    emptyMessage:
      'When the assistant has no answer in a conversation that you can read, the question appears here with your team’s reply.',
  },
  translation: {
    question: 'Question in Arabic',
    answer: 'Answer in Arabic',
    hint: 'Customers get this text. You can correct it.',
    pendingHint: 'Write it yourself, or leave it empty and the assistant will translate it.',
    rejectedHint: 'The automatic translation was not accurate, so it is not used. Write the Arabic here.',
  },
  preview: {
    title: 'Try a question',
    question: 'Write as a customer would',
    hint: 'Nothing is sent to a customer.',
    submit: 'Ask the assistant',
    assistant: 'Assistant',
    source: 'Source: {{source}}',
    hours: 'Business hours',
    handover: 'This would go to an employee',
    addAnswer: 'Write an answer',
    reasons: {
      customer_request: 'The customer is asking for a person.',
      urgent: 'It looks urgent, and is marked so in Waiting.',
      needs_person: 'It needs a person to act or decide, such as an order, a booking or a complaint.',
      no_answer: 'The assistant found no clear answer in your FAQ, price list or business info.',
      unverified_answer:
        'The answer is in another language, and its translation was not accurate. Open it and write it in Arabic.',
      ai_unavailable: 'The AI service gave no usable reply. Try again.',
      ai_daily_limit: 'The assistant has reached its limit for today.',
    },
  },
  errors: {
    faq_entry_limit_reached: 'You have reached the limit of questions. Delete one to add another.',
    faq_length_limit_reached: 'The questions and answers are too long in total. Shorten or delete some.',
  } satisfies ErrorTranslations<typeof knowledgeErrors>,
} as const;
