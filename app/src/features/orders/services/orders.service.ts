import { OPEN_ORDER_STATUSES, type Message, type Order, type OrderStatus, type WithId } from '@tafaddal/domain';
import { getProjectCollection, getProjectDocument, type ProjectScope } from '@/infrastructure/firestore/collections';
import { and, collection, or, orderBy, query, where } from '@/infrastructure/firestore/query-builder';
import { defineQuery, type QueryDefinition } from '@/infrastructure/firestore/query-definition';

export const SEARCH_PAGE_SIZE = 30;
const CUSTOMER_PAGE_SIZE = 10;
/** Firestore allows 30 disjunctions in a query; the order number and the name token take one each. */
export const MAX_SEARCH_CUSTOMER_COUNT = 28;

export interface OrderFilter {
  /** Must not be empty. */
  statuses: readonly OrderStatus[];
  /** Sorts by `dueAt`; without it the newest order is first. `end` is exclusive. */
  dueRange?: { start: Date; end: Date };
  /** Cannot be combined with `dueRange`. */
  isUnpaid?: true;
  limit: number;
}

export function getOrdersQuery(
  scope: ProjectScope,
  { statuses, dueRange, isUnpaid, limit }: OrderFilter,
): QueryDefinition<WithId<Order>> {
  return defineQuery(getProjectCollection(scope, 'orders'), {
    parameters: [
      'byFilter',
      statuses,
      Number(dueRange?.start ?? 0),
      Number(dueRange?.end ?? 0),
      Boolean(isUnpaid),
      limit,
    ],
    limit,
    build: (orders) =>
      query(
        orders,
        where('status', 'in', statuses),
        ...(isUnpaid ? [where('isUnpaid', '==', true)] : []),
        ...(dueRange
          ? [where('dueAt', '>=', dueRange.start), where('dueAt', '<', dueRange.end), orderBy('dueAt')]
          : [orderBy('number', 'desc')]),
      ),
  });
}

export function getCustomerOrdersQuery(scope: ProjectScope, customerId: string): QueryDefinition<WithId<Order>> {
  return defineQuery(getProjectCollection(scope, 'orders'), {
    parameters: ['byCustomer', customerId],
    limit: CUSTOMER_PAGE_SIZE,
    build: (orders) => query(orders, where('customerId', '==', customerId), orderBy('number', 'desc')),
  });
}

/** The customer's open orders, newest first. */
export function getOpenOrdersQuery(scope: ProjectScope, customerId: string): QueryDefinition<WithId<Order>> {
  return defineQuery(getProjectCollection(scope, 'orders'), {
    parameters: ['openByCustomer', customerId],
    limit: CUSTOMER_PAGE_SIZE,
    build: (orders) =>
      query(
        orders,
        where('customerId', '==', customerId),
        where('status', 'in', OPEN_ORDER_STATUSES),
        orderBy('number', 'desc'),
      ),
  });
}

interface OrderSearch {
  number: number | null;
  customerIds: string[];
  /** One of an order's `customerNameTokens`. */
  nameToken: string | null;
}

/** Matches the orders that meet any one criterion. At least one must be given. */
export function getOrderSearchQuery(
  scope: ProjectScope,
  { number, customerIds, nameToken }: OrderSearch,
): QueryDefinition<WithId<Order>> {
  const conditions = [
    // A range, so that the query does not sort by a field that has an equality filter.
    ...(number === null ? [] : [and(where('number', '>=', number), where('number', '<=', number))]),
    ...(nameToken === null ? [] : [where('customerNameTokens', 'array-contains', nameToken)]),
    ...customerIds.slice(0, MAX_SEARCH_CUSTOMER_COUNT).map((id) => where('customerId', '==', id)),
  ];
  return defineQuery(getProjectCollection(scope, 'orders'), {
    parameters: ['search', number, nameToken, ...customerIds],
    limit: SEARCH_PAGE_SIZE,
    build: (orders) => query(orders, or(...conditions), orderBy('number', 'desc')),
  });
}

/** The newest location that the customer sent. */
export function getSharedLocationQuery(scope: ProjectScope, conversationId: string): QueryDefinition<WithId<Message>> {
  const conversation = getProjectDocument(scope, 'conversations', conversationId);
  return defineQuery(collection<WithId<Message>>(conversation, 'messages'), {
    parameters: ['sharedLocation'],
    limit: 1,
    build: (messages) =>
      query(
        messages,
        where('contentType', '==', 'location'),
        where('sender', '==', 'customer'),
        orderBy('sentAt', 'desc'),
      ),
  });
}
