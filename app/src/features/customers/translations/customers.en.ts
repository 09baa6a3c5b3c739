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
  noMatch: 'No customer has this name or number',
  newCustomer: 'New customer',
  details: 'Customer details',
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
  picker: {
    label: 'Customer',
    title: 'Choose the customer',
    required: 'Choose a customer or add a new one.',
    prompt: 'Find the customer',
    promptHint: 'Type part of a name or a phone number.',
    noMatchHint: 'Check the spelling, or add them as a new customer.',
  },
  errors: {
    phone_invalid: 'This phone number is not valid. Check it, or add the country code.',
    phone_in_use: 'Another customer already has this phone number.',
    customer_blocked: 'This customer is blocked. Unblock them first.',
    customer_outside_scope: 'This customer has a conversation that you cannot open. Ask the owner to do this.',
    customer_merge_limit_reached: 'No more customers can be merged into this one.',
    customer_notes_too_long: 'The two standing notes are too long together. Shorten one, then merge.',
    customer_phone_required: 'Add the customer’s phone number first.',
    customer_name_or_phone_required: 'Enter the customer’s name or phone number.',
  } satisfies ErrorTranslations<typeof customersErrors>,
} as const;
