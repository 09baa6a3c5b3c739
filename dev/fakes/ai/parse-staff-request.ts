import { normalizeText, type LocalDate } from '@tafaddal/domain';
import type { StaffIntent } from '@tafaddal/functions/src/features/assistant/intent/staff-intent';
import type { ChatMessage } from './chat-message';
import { listSpellings } from './staff-request/list-spellings';
import { createPhraseReader, type PhraseReader } from './staff-request/phrase-reader';
import { takeDurationMin, takePeriod, takeTime } from './staff-request/take-schedule';
import * as words from './staff-request/vocabulary';

type Fields = Partial<StaffIntent>;
type IntentName = StaffIntent['intent'];

const { NOUNS, VERBS } = words;

export const EMPTY_INTENT: StaffIntent = {
  intent: 'unsupported',
  customerSpellings: [],
  staffSpellings: [],
  isOwn: false,
  refersToCard: false,
  cardPosition: null,
  only: null,
  conversationStatus: null,
  channelKind: null,
  orderNumber: null,
  orderStatus: null,
  orderTiming: null,
  payment: null,
  appointmentStatus: null,
  date: null,
  endDate: null,
  time: null,
  newDate: null,
  newTime: null,
  shiftMin: null,
  newStaffSpellings: [],
  service: null,
  durationMin: null,
  messageText: null,
};

function classifyRequest(text: string, isClinic: boolean): IntentName {
  const { hasPhrase, takePhrase } = createPhraseReader(text);
  const hasAny = (patterns: object): boolean => Object.values(patterns).some(hasPhrase);
  takePhrase('^(?:please|(?:can|could) you(?: please)?|i want to|لو سمحت|من فضلك|ممكن|طيب|ابغي|ابي|عايز|بدي)');
  takePhrase('^(?:tell me|send me|قل لي|قول لي)');
  if (hasPhrase(`^(?:${VERBS.send})`)) return 'send_message';
  if (hasPhrase('(?:ال)?غير (?:ال)?مقروءه')) return 'list_conversations';
  if (hasPhrase(words.PAYMENT_WORDS.unpaid)) return 'list_orders';
  const isBooking = takePhrase(VERBS.book);
  if (hasPhrase(VERBS.unsupported)) return 'unsupported';
  if (isBooking) return 'create_appointment';

  const hasOrderStatus = hasAny(words.ORDER_STATUS_WORDS);
  const isAboutOrders = hasPhrase(NOUNS.order) || (!isClinic && !hasPhrase(NOUNS.appointment));
  if (hasPhrase(VERBS.cancel)) return isAboutOrders ? 'update_order' : 'cancel_appointment';
  if (hasAny([VERBS.move, VERBS.advance])) return hasOrderStatus ? 'update_order' : 'move_appointment';
  if (hasPhrase(VERBS.change)) {
    if (isAboutOrders) return hasOrderStatus || !hasAny(words.PAYMENT_WORDS) ? 'update_order' : 'unsupported';
    return hasAny(words.APPOINTMENT_STATUS_WORDS) ? 'unsupported' : 'move_appointment';
  }
  if (hasPhrase('\\d{4,6}') && hasOrderStatus && !hasPhrase(words.QUESTION) && !/[?؟]/.test(text)) {
    return 'update_order';
  }
  if (hasPhrase(NOUNS.order) || hasAny(words.PAYMENT_WORDS)) return 'list_orders';
  if (hasPhrase(NOUNS.appointment)) return 'list_appointments';
  if (hasAny([NOUNS.conversation, words.CONVERSATION_STATUS_WORDS.waiting])) return 'list_conversations';
  if (hasAny([NOUNS.contact, '\\[number_\\d+\\]'])) return 'find_contact';
  if (isClinic && hasAny([words.ONLY_WORDS.next, 'coming|booked|patients|do (?:i|we) have|عندنا|عندي'])) {
    return 'list_appointments';
  }
  return hasPhrase(words.GREETING) ? 'greeting' : 'unsupported';
}

/** Must be the last read, because it takes every remaining word. */
function takeCustomer(reader: PhraseReader): Fields {
  const position = reader.takeKey(words.POSITION_WORDS);
  const keywords = [words.OWN, ...Object.values(VERBS), words.CARD_REFERENCE, ...Object.values(NOUNS)];
  while (keywords.some((pattern) => reader.takePhrase(pattern)));
  const name = reader
    .restoreSpelling(reader.getRemainingText())
    .split(' ')
    // The name "علي" and the preposition "على" have the same normalized form.
    .filter((word) => word === 'علي' || !words.FILLER_WORDS.has(normalizeText(word)))
    .join(' ');
  // A leading "ل" is a preposition in "لنورة" and a letter of the name in "ليلى".
  const spellings = new Set([
    name.replace(/^ل(?![يم][لنىي])ـ?(?=\S{3})/, ''),
    name.replace(/^ل(?=\S{3})/, ''),
    ...listSpellings(name),
  ]);
  return { cardPosition: position && Number(position), customerSpellings: [...spellings].filter(Boolean) };
}

function takeStaff(reader: PhraseReader, preposition?: string): string[] {
  const [name] =
    reader.takePhrase(`(?:${words.STAFF_TITLE}) (\\S+)`) ??
    (preposition ? reader.takePhrase(`(?:${preposition}) (\\S+)`) : null) ??
    [];
  return name ? listSpellings(reader.restoreSpelling(name)) : [];
}

function parseMessageRequest(typedText: string): Fields {
  const text = typedText.replace(/^send (?!to |an? |message )([^:]+) to (\S+(?: \S+)?)$/i, 'send $2: $1');
  const [, recipient = text, messageText] =
    /^(.*?)(?::(?!\d)|["“«])\s*(.*?)["”»]?$/su.exec(text) ??
    /^(.*?) (?:that|saying|[اأإ]نّ?ه?|بأن) (.*)$/isu.exec(text) ??
    /^(\S+ .+?) ((?:his|her|their|your|the|we|طلبك|موعدك) .*)$/isu.exec(text) ??
    /^((?:please )?\S+(?: a message| message| رسالة)?(?: to| إلى| الى| على)? (?!a |message |to |رسالة |إلى |الى |على )\S+) (?!a message$|رسالة$)(.*)$/isu.exec(
      text,
    ) ??
    [];
  const reader = createPhraseReader(recipient);
  return {
    refersToCard: reader.hasPhrase(words.CARD_REFERENCE),
    channelKind: reader.takeKey(words.CHANNEL_WORDS),
    ...takeCustomer(reader),
    messageText: messageText?.replace(/^["“«]/, '') || null,
  };
}

function parseMoveRequest(text: string, today: LocalDate): Fields {
  const [, source, destination = text] =
    /^(.*) ((?:to |until |[اإ]لى |لل|لـ|ليوم |لبكر|لغد|لبعد ).*)$/isu.exec(text) ?? [];
  const reader = createPhraseReader(destination);
  const sign = reader.hasPhrase(VERBS.advance) ? -1 : 1;
  const isShift = sign < 0 || reader.hasPhrase(`${VERBS.move}|later`);
  const minutes = takeDurationMin(reader);
  const change: Fields = {
    ...(isShift ? { shiftMin: minutes && sign * minutes } : { durationMin: minutes }),
    newDate: takePeriod(reader, today).date,
    newTime: takeTime(reader),
    newStaffSpellings: takeStaff(reader, 'with|مع'),
  };
  const sourceReader = source ? createPhraseReader(source) : reader;
  return {
    ...change,
    ...takePeriod(sourceReader, today),
    time: takeTime(sourceReader),
    only: sourceReader.takeKey({ next: words.ONLY_WORDS.next }),
    staffSpellings: takeStaff(sourceReader),
    ...takeCustomer(sourceReader),
  };
}

function takeConditions(intent: IntentName, reader: PhraseReader, today: LocalDate): Fields {
  if (intent === 'find_contact') return {};
  const period = takePeriod(reader, today);
  if (intent === 'create_appointment') {
    const [service] = reader.takePhrase(`ل?(${words.SERVICES})`) ?? [];
    return {
      service: service ? reader.restoreSpelling(service) : null,
      durationMin: takeDurationMin(reader),
      newDate: period.date,
      newTime: takeTime(reader),
      newStaffSpellings: takeStaff(reader, 'with|مع'),
    };
  }
  const common = { ...period, only: reader.takeKey(words.ONLY_WORDS), isOwn: reader.hasPhrase(words.OWN) };
  if (intent === 'list_conversations') {
    const conversationStatus = reader.takeKey(words.CONVERSATION_STATUS_WORDS);
    return { ...common, conversationStatus, channelKind: reader.takeKey(words.CHANNEL_WORDS) };
  }
  if (intent === 'list_appointments' || intent === 'cancel_appointment') {
    const appointmentStatus = reader.takeKey(words.APPOINTMENT_STATUS_WORDS);
    return { ...common, appointmentStatus, time: takeTime(reader), staffSpellings: takeStaff(reader) };
  }
  const [number] = reader.takePhrase('(\\d{1,6})') ?? [];
  const orderStatus = reader.hasPhrase(VERBS.cancel) ? 'cancelled' : reader.takeKey(words.ORDER_STATUS_WORDS);
  return {
    ...common,
    isOwn: false,
    payment: reader.takeKey(words.PAYMENT_WORDS),
    orderTiming: reader.takeKey(words.ORDER_TIMING_WORDS),
    orderNumber: number ? Number(number) : null,
    orderStatus: number && intent === 'list_orders' ? null : orderStatus,
  };
}

/** Returns only the fields that `text` states. */
function parseFields(intent: IntentName, text: string, today: LocalDate): Fields {
  if (intent === 'greeting' || intent === 'unsupported') return {};
  const reader = createPhraseReader(text);
  const fields: Fields = { refersToCard: reader.hasPhrase(words.CARD_REFERENCE) };
  if (intent === 'send_message') Object.assign(fields, parseMessageRequest(text));
  else if (intent === 'move_appointment') Object.assign(fields, parseMoveRequest(text, today));
  else Object.assign(fields, takeConditions(intent, reader, today), takeCustomer(reader));
  // In "book an appointment with Noura" the only name is the customer's.
  if (/appointment with (?!dr)/i.test(text) && intent === 'create_appointment' && !fields.customerSpellings?.length) {
    Object.assign(fields, { customerSpellings: fields.newStaffSpellings, newStaffSpellings: [] });
  }
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) =>
      Array.isArray(value) ? value.length > 0 : value !== null && value !== false,
    ),
  );
}

/** Understands common phrasings by keyword. Each later line of the message completes the request or replaces it. */
export function parseStaffRequest(messages: ChatMessage[]): StaffIntent {
  const { message, localTime, businessType } = JSON.parse(messages.at(-1)?.content ?? '') as Record<
    'message' | 'localTime' | 'businessType',
    string
  >;
  const [, today = ''] = localTime.split(' ');
  return message.split('\n').reduce((pending, line) => {
    const intent = classifyRequest(line, businessType === 'clinic');
    if (pending.intent === 'send_message' && !pending.messageText && intent !== 'send_message') {
      return { ...pending, messageText: line };
    }
    if (intent !== 'unsupported') return { ...EMPTY_INTENT, intent, ...parseFields(intent, line, today) };
    return {
      ...pending,
      ...parseFields(pending.intent === 'send_message' ? 'find_contact' : pending.intent, line, today),
    };
  }, EMPTY_INTENT);
}
