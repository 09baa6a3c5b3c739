import { ERASED_CUSTOMER_ID, type CustomerLink, type Order, type OrderItem, type Revisioned } from '@tafaddal/domain';
import { NOTIFICATIONS } from '@server/features/alerts/notify-user';
import { ATTACHMENTS, getAttachmentStore } from '@server/features/attachments/attachment-store';
import { OUTBOXES } from '@server/features/conversations/outbox/outbox';
import { findIdentities } from '@server/features/customers/identities';
import { UNANSWERED_QUESTIONS } from '@server/features/knowledge/unanswered/unanswered-questions';
import {
  AI_REQUESTS,
  ALERTS,
  APPOINTMENTS,
  ASSISTANT_ACTIONS,
  AUDIT_EVENTS,
  CONVERSATIONS,
  CUSTOMERS,
  ORDERS,
} from '@server/infrastructure/firestore/collections';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { getCollection, getCollectionGroup, getDocumentRef } from '@server/infrastructure/firestore/references';
import { ABANDONED_TASKS } from '@server/infrastructure/tasks/abandoned-tasks';
import { TASKS } from '@server/infrastructure/tasks/task';
import { anonymizeRecords, applyFieldRules, type FieldRules } from './anonymize-records';
import { purgeByConversation, type ErasureRule } from './erasure-rule';
import { purgeConversations } from './purge-conversations';
import { purgeHistoryBatches } from './purge-history-batches';
import { purgeTasks } from './purge-tasks';
import { readCatalogNames } from './read-catalog-names';

/** Replaces a required text. It reads the same in every language. */
const ERASED_TEXT = '—';

const NO_CUSTOMER_DATA: ErasureRule = {};
const PURGED_WITH_CONVERSATIONS: ErasureRule = {};
const PURGED_WITH_ATTACHMENTS: ErasureRule = {};

const RECORD_FIELDS: FieldRules<CustomerLink & Revisioned & { projectId: string; draftId?: string }> = {
  customerId: () => ERASED_CUSTOMER_ID,
  customerName: () => null,
  customerPhone: () => null,
  conversationId: () => null,
  draftId: 'delete',
  projectId: 'keep',
  revision: 'keep',
};

const ORDER_ITEM_FIELDS: FieldRules<OrderItem> = {
  // Staff can also retype the name of a catalog item.
  name: () => ERASED_TEXT,
  qty: 'keep',
  unitPrice: 'keep',
  catalogItemId: 'keep',
  unit: 'keep',
  soldByWeight: 'keep',
};

const ORDER_FIELDS: FieldRules<Order> = {
  ...RECORD_FIELDS,
  items: ({ items }) => items.map((item) => applyFieldRules(ORDER_ITEM_FIELDS, item)),
  notes: () => '',
  address: 'delete',
  customerNameTokens: 'delete',
  number: 'keep',
  total: 'keep',
  currency: 'keep',
  paidAmount: 'keep',
  isUnpaid: 'keep',
  dueAt: 'keep',
  fulfillment: 'keep',
  status: 'keep',
  createdAt: 'keep',
};

/**
 * What a customer's erasure does to each collection of the database. A test fails for a collection that has no row,
 * and the type check for a field of an order or appointment that has none.
 */
export const ERASURE_RULES: Record<string, ErasureRule> = {
  customers: { findRoots: ({ projectRef, customerId }) => [getDocumentRef(projectRef, CUSTOMERS, customerId)] },
  identities: {
    findRoots: async (context, transaction) => (await findIdentities(context, transaction)).map(({ ref }) => ref),
  },
  outboxes: {
    findRoots: ({ projectRef, conversations }) =>
      conversations.map(({ id }) => getDocumentRef(projectRef, OUTBOXES, id)),
  },
  historyBatches: { purge: purgeHistoryBatches },
  tasks: purgeTasks(TASKS),
  abandonedTasks: purgeTasks(ABANDONED_TASKS),
  orders: anonymizeRecords(ORDERS, ORDER_FIELDS, readCatalogNames),
  appointments: anonymizeRecords(APPOINTMENTS, {
    ...RECORD_FIELDS,
    service: () => ERASED_TEXT,
    familyMember: 'delete',
    note: 'delete',
    staffId: 'keep',
    start: 'keep',
    durationMin: 'keep',
    isOvertimeAccepted: 'keep',
    isMoved: 'keep',
    reminder: 'delete',
    status: 'keep',
  }),
  conversations: {
    findRoots: ({ projectRef, conversations }) =>
      conversations.map(({ id }) => getDocumentRef(projectRef, CONVERSATIONS, id)),
    purge: purgeConversations,
  },
  activities: PURGED_WITH_CONVERSATIONS,
  messages: PURGED_WITH_CONVERSATIONS,
  recordDrafts: PURGED_WITH_CONVERSATIONS,
  linkPreviews: PURGED_WITH_CONVERSATIONS,
  attachments: purgeByConversation(ATTACHMENTS, ({ id }, { projectRef }) => getAttachmentStore(projectRef).delete(id)),
  chunks: PURGED_WITH_ATTACHMENTS,
  attachmentUsage: PURGED_WITH_ATTACHMENTS,
  alerts: purgeByConversation(ALERTS),
  unansweredQuestions: purgeByConversation(UNANSWERED_QUESTIONS),
  aiRequests: purgeByConversation(AI_REQUESTS, ({ ref }) => ref.update({ conversationId: null, messageIds: [] })),
  assistantActions: {
    purge: ({ projectRef, customerId }) =>
      processDocuments(
        getCollection(projectRef, ASSISTANT_ACTIONS).where('payload.customerId', '==', customerId),
        ({ ref }) => ref.delete(),
      ),
  },
  auditEvents: {
    purge: ({ projectRef, customerId }) =>
      processDocuments(getCollection(projectRef, AUDIT_EVENTS).where('customerId', '==', customerId), ({ ref }) =>
        ref.update({ customerId: null }),
      ),
  },
  notifications: {
    async purge({ projectRef, conversations }) {
      const notifications = getCollectionGroup(projectRef.firestore, NOTIFICATIONS).where(
        'projectId',
        '==',
        projectRef.id,
      );
      for (const { id } of conversations) {
        await processDocuments(notifications.where('conversationId', '==', id), ({ ref }) => ref.delete());
      }
    },
  },

  aiUsageShards: NO_CUSTOMER_DATA,
  alertDeliveries: NO_CUSTOMER_DATA,
  analyticsEvents: NO_CUSTOMER_DATA,
  catalogItems: NO_CUSTOMER_DATA,
  savedReplies: NO_CUSTOMER_DATA,
  channelRoutes: NO_CUSTOMER_DATA,
  channels: NO_CUSTOMER_DATA,
  counters: NO_CUSTOMER_DATA,
  dailyStats: NO_CUSTOMER_DATA,
  erasedIdentities: NO_CUSTOMER_DATA,
  erasedMessages: NO_CUSTOMER_DATA,
  faqEntries: NO_CUSTOMER_DATA,
  faqTotals: NO_CUSTOMER_DATA,
  latestSignInCodes: NO_CUSTOMER_DATA,
  members: NO_CUSTOMER_DATA,
  metaLogins: NO_CUSTOMER_DATA,
  projects: NO_CUSTOMER_DATA,
  pushSubscriptions: NO_CUSTOMER_DATA,
  rateLimits: NO_CUSTOMER_DATA,
  signInCodes: NO_CUSTOMER_DATA,
  staff: NO_CUSTOMER_DATA,
  users: NO_CUSTOMER_DATA,
};
