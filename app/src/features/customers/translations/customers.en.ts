import type { customersErrors } from '@tafaddal/domain';
import type { ErrorTranslations } from '@/infrastructure/i18n/translation-types';

export const customersEn = {
  unnamed: {
    whatsapp: 'WhatsApp customer',
    instagram: 'Instagram customer',
    messenger: 'Messenger customer',
    webchat: 'Website visitor',
    other: 'Customer without a name',
  },
  searchPlaceholder: 'Search by name or number',
  newCustomer: 'New customer',
  editCustomer: 'Edit details',
  name: 'Name',
  phone: 'Phone number',
  phoneHint: 'A local number, or one with its country code.',
  call: 'Call',
  firstSeen: 'First contact: {{date}}',
  openConversation: 'Open conversation',
  showOlder: 'Show older',
  erasedCustomer: 'Erased customer',
  erasure: {
    action: 'Erase this customer',
    title: 'Erase {{name}}?',
    deleted:
      'Their name, number, conversations and files are deleted for the whole team. This cannot be undone. If they write again, they are a new customer.',
    kept: {
      shop: 'Their orders keep only their figures, and open ones are not cancelled.',
      clinic: 'Their appointments keep only the time, staff member and status, and upcoming ones are not cancelled.',
    },
    confirm: 'Erase for good',
    done: 'Customer erased. Their remaining data is being deleted.',
  },
  note: 'Standing note',
  noteHint: 'Only the team sees it, wherever this customer appears.',
  directory: {
    empty: { title: 'No customers to show', message: 'Customers appear here when they write to you or are added.' },
    noMatch: {
      title: 'No customer found by this name or number',
      message: 'Check the spelling, or try the last digits of the number.',
    },
    noCachedMatch: { title: 'Not found on this device', message: 'Reconnect to search all customers.' },
  },
  unavailable: {
    title: 'This customer is not available',
    message: 'They may have been merged or erased, or you may not have access to them.',
  },
  conversations: {
    title: 'Conversations',
    others: 'Other conversations',
    empty: 'Nobody has written yet.',
    limited: 'Only the conversations that you can open are listed.',
    start: 'Write on {{channel}}',
  },
  phoneHolder: {
    question: '{{name}} has this number. Is it the same person?',
    merge: 'Merge them',
    choose: 'Use this customer',
  },
  merge: {
    action: 'Merge with a duplicate',
    choose: 'Choose the duplicate',
    title: 'Merge customers',
    before: 'Now',
    after: 'After merging',
    effect: 'One customer, with all the conversations and records of both.',
    warning: 'Make sure that they are the same person. A merge cannot be undone.',
    confirm: 'Merge',
    done: 'Merged into one customer.',
  },
  blocking: {
    block: 'Block this customer',
    unblock: 'Unblock',
    title: 'Block {{name}}?',
    effect:
      'Their messages are kept under Closed. They will not reach Waiting, the assistant or notifications. You can unblock at any time.',
    confirm: 'Block',
    blocked: 'Customer blocked.',
    unblocked: 'Customer unblocked.',
    badge: 'Blocked',
    notice: 'This customer is blocked. Their messages are kept, and nobody is notified.',
  },
  picker: {
    label: 'Customer',
    title: 'Choose the customer',
    required: 'Choose a customer or add a new one.',
  },
  errors: {
    phone_invalid: 'Not a valid number. Check it, or add the country code.',
    phone_in_use: 'Another customer already has this phone number.',
    customer_blocked: 'This customer is blocked. Unblock them first.',
    customer_outside_scope: 'This customer has a conversation that you cannot open. Ask the owner to do this.',
    customer_merge_limit_reached: 'No more customers can be merged into this one.',
    customer_notes_too_long: 'The two standing notes are too long together. Shorten one, then merge.',
    customer_phone_required: 'Add the customer’s phone number first.',
    customer_name_or_phone_required: 'Enter the customer’s name or phone number.',
  } satisfies ErrorTranslations<typeof customersErrors>,
} as const;
