import {
  addLocalDays,
  createMessage,
  createNameTokens,
  createSearchTokens,
  DAY_MS,
  getLocalDate,
  getLocalInstant,
  INITIAL_CONVERSATION_STATE,
  MINUTE_MS,
  ORDER_STATUSES,
  transitionConversation,
  type ConversationEvent,
  type ConversationState,
  type CustomerLink,
  type Message,
  type Project,
} from '@tafaddal/domain';
import { getConversationRef } from '@tafaddal/functions/src/features/conversations/conversation-ref';
import { getLastMessageFields } from '@tafaddal/functions/src/features/conversations/last-message-fields';
import { getIdentityRef } from '@tafaddal/functions/src/features/customers/identities';
import { FIRST_ORDER_NUMBER, getOrderCounterRef } from '@tafaddal/functions/src/features/orders/order-number';
import {
  APPOINTMENTS,
  CUSTOMERS,
  DAILY_STATS,
  MESSAGES,
  ORDERS,
} from '@tafaddal/functions/src/infrastructure/firestore/collections';
import type { Stored } from '@tafaddal/functions/src/infrastructure/firestore/read';
import { getDocumentRef } from '@tafaddal/functions/src/infrastructure/firestore/references';
import type { WriteBatch } from 'firebase-admin/firestore';
import pMap from 'p-map';

export interface HistorySize {
  conversationCount: number;
  /** Of conversation 0, which is the newest. Every other conversation has one message. */
  messageCount: number;
  /** Orders in a shop, appointments in a clinic. */
  recordCount: number;
  dayCount: number;
}

interface HistoryContext extends HistorySize {
  project: Stored<Project>;
  channelId: string;
  now: Date;
}

const BATCH_SIZE = 200;
/** These are unpaid, and due yesterday, today or tomorrow, so that each view is the same at every size. */
const RECENT_ORDER_COUNT = 45;
const APPOINTMENTS_PER_DAY = 25;
const FIRST_NAMES = ['نور', 'عمر', 'سارة', 'خالد', 'ريم', 'طارق', 'مها', 'يوسف', 'دانا', 'زيد', 'لمى'];
const FAMILY_NAMES = ['الشريف', 'قاسم', 'الخطيب', 'حداد', 'العمري', 'النجار', 'صالح', 'الزعبي', 'عودة', 'بركات'];
const TEXTS = ['مرحبا، متى تفتحون اليوم؟', 'أهلاً بك، نفتح من 9 صباحاً حتى 11 مساءً، ونسعد بزيارتك.', 'تمام، شكراً'];
const LAST_TEXT = 'هل طلبي جاهز؟';

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

/** Customer `index` of a seeded history, and their conversation. */
export function getSeededCustomer(
  { project, channelId }: Pick<HistoryContext, 'project' | 'channelId'>,
  index: number,
): Record<keyof CustomerLink, string> {
  const customerId = `customer-${index}`;
  return {
    customerId,
    customerName: `${getCyclicItem(FIRST_NAMES, index)} ${getCyclicItem(FAMILY_NAMES, index)}`,
    customerPhone: `+96278${1_000_000 + index}`,
    conversationId: getConversationRef(project.ref, { channelId, customerId }).id,
  };
}

/** The newest 2,500 conversations are open, and one in five of those is waiting. No deadline is due. */
function createState({ project, now }: HistoryContext, index: number): ConversationState {
  const events: ConversationEvent[] = [{ type: 'customer_message', isAssistantActive: false }, { type: 'alert_fired' }];
  if (index % 5 !== 4) events.push({ type: 'employee_message', userId: project.ownerId });
  if (index >= 2500) events.push({ type: 'close' });
  return events.reduce(
    (state, event) => ({ ...state, ...transitionConversation(state, event, { ...project, now }).changes }),
    INITIAL_CONVERSATION_STATE,
  );
}

function writeConversation(context: HistoryContext, batch: WriteBatch, index: number): void {
  const { project, channelId, now, conversationCount, dayCount } = context;
  const { conversationId, ...customer } = getSeededCustomer(context, index);
  const { customerId, customerName: name, customerPhone: phone } = customer;
  const conversationRef = getConversationRef(project.ref, { channelId, customerId });
  const lastMessageAt = new Date(now.getTime() - (index / conversationCount) * dayCount * DAY_MS);
  const createOlderMessage = (messageIndex: number): Message =>
    createMessage({
      conversationId,
      sender: messageIndex % 3 === 1 ? 'assistant' : 'customer',
      text: messageIndex === 0 ? LAST_TEXT : getCyclicItem(TEXTS, messageIndex),
      sentAt: new Date(lastMessageAt.getTime() - messageIndex * MINUTE_MS),
      deliveryState: 'seen',
      inboundSequence: messageIndex === 0 ? 1 : null,
    });

  for (let messageIndex = 0; messageIndex < (index === 0 ? context.messageCount : 1); messageIndex++) {
    batch.set(getDocumentRef(conversationRef, MESSAGES, `message-${messageIndex}`), createOlderMessage(messageIndex));
  }
  const customerExternalId = phone.replace('+', '');
  batch.set(getIdentityRef(project.ref, 'whatsapp', customerExternalId), { customerId });
  batch.set(getDocumentRef(project.ref, CUSTOMERS, customerId), {
    projectId: project.id,
    name,
    phone,
    channelIds: [channelId],
    searchTokens: createSearchTokens({ name, phone }),
    firstSeenAt: lastMessageAt,
  });
  batch.set(conversationRef, {
    ...createState(context, index),
    ...customer,
    ...getLastMessageFields('message-0', createOlderMessage(0)),
    projectId: project.id,
    channelId,
    channelKind: 'whatsapp',
    customerExternalId,
    lastCustomerMessageAt: lastMessageAt,
  });
}

function writeOrder(context: HistoryContext, batch: WriteBatch, index: number): void {
  const { project, now, recordCount, dayCount } = context;
  if (index === 0) batch.set(getOrderCounterRef(project.ref), { nextNumber: FIRST_ORDER_NUMBER + recordCount });
  const customer = getSeededCustomer(context, index);
  const isRecent = index < RECENT_ORDER_COUNT;
  batch.set(getDocumentRef(project.ref, ORDERS, `order-${index}`), {
    ...customer,
    customerNameTokens: createNameTokens(customer.customerName),
    projectId: project.id,
    number: FIRST_ORDER_NUMBER + recordCount - 1 - index,
    items: [{ name: 'كنافة ناعمة (كيلو)', qty: 2, unitPrice: 8 }],
    total: 16,
    currency: project.currency,
    dueAt: isRecent ? new Date(now.getTime() + ((index % 3) - 1) * DAY_MS) : null,
    paidAmount: isRecent ? 0 : 16,
    isUnpaid: isRecent,
    status: getCyclicItem(ORDER_STATUSES, index),
    notes: '',
    createdAt: new Date(now.getTime() - (index / recordCount) * dayCount * DAY_MS),
  });
}

/** Fills tomorrow, today and then earlier days, so that a day's calendar is the same at every size. */
function writeAppointment(context: HistoryContext, batch: WriteBatch, index: number): void {
  const { project, now } = context;
  const date = addLocalDays(getLocalDate(now, project.timezone), 1 - Math.floor(index / APPOINTMENTS_PER_DAY));
  const start = getLocalInstant(date, project.timezone, 9 * 60 + (index % APPOINTMENTS_PER_DAY) * 15);
  batch.set(getDocumentRef(project.ref, APPOINTMENTS, `appointment-${index}`), {
    ...getSeededCustomer(context, index),
    projectId: project.id,
    staffId: project.ownerId,
    service: 'كشفية',
    start,
    durationMin: 15,
    status: start < now ? 'done' : 'booked',
  });
}

function writeDailyStats(context: HistoryContext, batch: WriteBatch, index: number): void {
  const { project, now } = context;
  const date = addLocalDays(getLocalDate(now, project.timezone), -index);
  const count = Math.round(context.conversationCount / context.dayCount);
  const handover = Math.round(count / 3);
  batch.set(getDocumentRef(project.ref, DAILY_STATS, date), {
    date,
    counts: { conversation_opened: count, customer_created: count, handover, assistant_resolved: count - handover },
    firstResponseMsByUserId: { [project.ownerId]: Array.from({ length: handover }, (_, minute) => minute * MINUTE_MS) },
  });
}

/** Writes the documents directly, because 20,000 webhooks would take half an hour on the emulators. */
export async function seedHistory(context: HistoryContext): Promise<void> {
  async function writeBatches(count: number, writeItem: typeof writeConversation): Promise<void> {
    const startIndexes = Array.from({ length: Math.ceil(count / BATCH_SIZE) }, (_, index) => index * BATCH_SIZE);
    const commitBatch = (startIndex: number): Promise<unknown> => {
      const batch = context.project.ref.firestore.batch();
      const endIndex = Math.min(startIndex + BATCH_SIZE, count);
      for (let index = startIndex; index < endIndex; index++) writeItem(context, batch, index);
      return batch.commit();
    };
    await pMap(startIndexes, commitBatch, { concurrency: 3 });
  }
  await writeBatches(context.conversationCount, writeConversation);
  await writeBatches(context.recordCount, context.project.type === 'shop' ? writeOrder : writeAppointment);
  await writeBatches(context.dayCount, writeDailyStats);
  if (context.project.type === 'shop') await context.project.ref.update({ hasPayments: true });
}
