import {
  applyProjectWording,
  MAX_APPOINTMENT_DURATION_MIN,
  MIN_APPOINTMENT_DURATION_MIN,
  type ProjectType,
} from '@tafaddal/domain';

type Noun = 'conversation' | 'order' | 'appointment';

export const answerTextsEn = {
  languageTag: 'en-GB',
  defaultService: 'Visit',

  getFound: (noun: Noun, count: number, isPartial: boolean): string =>
    `I found ${isPartial ? 'at least ' : ''}${count} ${noun}${count === 1 ? '' : 's'}`,
  getNotFound: (noun: Noun): string => `I found no ${noun}s`,
  getOnly: (noun: Noun, only: 'latest' | 'next'): string => `This is the ${only} ${noun}`,
  getShownCount: (count: number): string => `Here are the first ${count}.`,
  partialSearch: 'There were too many to search them all. Add a customer or a day to narrow it down.',
  conditions: {
    conversationStatus: {
      waiting: 'waiting for a reply',
      assigned: 'being handled',
      bot: 'with the assistant',
      closed: 'marked closed',
      open: 'still open',
      unread: 'with unread messages',
    },
    orderStatus: {
      open: 'still open',
      new: 'marked new',
      preparing: 'being prepared',
      ready: 'marked ready',
      delivered: 'marked delivered',
      cancelled: 'marked cancelled',
    },
    payment: { paid: 'paid in full', unpaid: 'with an amount outstanding' },
    orderTiming: { placed: 'placed', overdue: 'past the due time' },
    appointmentStatus: {
      booked: 'still booked',
      done: 'marked done',
      no_show: 'marked no-show',
      cancelled: 'marked cancelled',
    },
    channelKind: {
      whatsapp: 'on WhatsApp',
      instagram: 'on Instagram',
      messenger: 'on Messenger',
      webchat: 'on web chat',
    },
    own: 'with you',
    fromToday: 'from today on',
    getOrderNumber: (orderNumber: number): string => `with the number ${orderNumber}`,
    getCustomer: (name: string): string => `for ${name}`,
    getStaff: (name: string): string => `with ${name}`,
    getDay: (day: string): string => `on ${day}`,
    getDueDay: (day: string): string => `for ${day}`,
    getDayRange: (firstDay: string, lastDay: string): string => `from ${firstDay} to ${lastDay}`,
    getTime: (time: string): string => `at ${time}`,
  },

  contact: 'Here are the contact details.',
  contactWithoutPhone: 'No phone number is saved for this customer.',
  severalContacts: 'Several customers match.',
  reviewAction: 'Check the details, then confirm.',

  askChoice: 'There is more than one match. Which one do you mean?',
  askNarrowerChoice: 'There are many matches. Choose one of these, or tell me the customer’s full name.',
  askCustomer: 'Which customer? Tell me their name or number.',
  askCustomerChoice: 'Several customers match. Which one do you mean?',
  askSimilarCustomer: 'No customer has exactly that name. If you mean this one, choose the card.',
  askFullName: 'Many customers match. Tell me the full name or the phone number.',
  askOrderStatus: 'Which status: new, preparing, ready, delivered or cancelled?',
  askMessageText: 'What should the message say?',
  askTime: 'On which day, and at what time?',
  askNewTime: 'This is its current time. When should I move it to?',
  askDuration: `An appointment lasts ${MIN_APPOINTMENT_DURATION_MIN} to ${MAX_APPOINTMENT_DURATION_MIN} minutes. How long should it be?`,
  askService: 'Which service is it for? Keep the name short.',
  askStaff: 'With which staff member?',
  askStaffChoice: (names: string[]): string => `Which staff member do you mean: ${names.join(' or ')}?`,

  getUnknownCustomer: (name: string, projectType: ProjectType): string =>
    `${applyProjectWording('I found no customer matching', projectType)} “${name}”.`,
  getUnknownStaff: (name: string): string => `I found no available staff member named “${name}”. Who do you mean?`,
  unknownCard: 'I can’t tell which one you mean. Ask again with the customer’s name.',
  permissionDenied: 'You don’t have permission for that. The owner can grant it from the Team screen.',
  wrongProjectType: {
    orders: 'This is a clinic, so it has appointments rather than orders.',
    appointments: 'This is a shop, so it has orders rather than appointments.',
  },
  orderUnchanged: 'This order already has that status.',
  appointmentNotBooked: 'This appointment is over or was cancelled, so I can’t change it. I can book a new one.',
  bookingWithdrawn: 'That booking was never confirmed, so nothing is booked.',
  appointmentOverlap: 'That time overlaps another appointment. Which other time suits?',
  outsideBusinessHours: 'That time is outside business hours. Which other time suits?',
  staffUnavailable: 'That time is outside the staff member’s hours, or in their time off. Which other time suits?',
  staffNotBookable: 'This staff member no longer takes appointments. Who should take it?',
  noBookableStaff: 'Nobody takes appointments yet. Add a staff member in the Calendar first.',
  replyWindowClosed:
    'The customer last wrote more than 24 hours ago, so the channel won’t deliver this. Open the conversation to see your options.',

  greeting: 'Happy to help.',
  unsupported: 'I can’t help with that request.',
  capabilityIntroduction: 'I can:',
  noCapabilities: 'To use me, ask the owner for access to conversations, orders or appointments.',
  capabilities: {
    inbox: 'Show conversations and message a customer',
    orders: 'Show orders and change their status',
    appointments: 'Show, book, move and cancel appointments',
    contacts: 'Find a customer’s phone number',
  },
};

export type AnswerTexts = typeof answerTextsEn;
