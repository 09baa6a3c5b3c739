import type { Message, Order, OrderStatus, WithId } from '@tafaddal/domain';
import { and, collection, or, orderBy, query, where } from 'firebase/firestore';
import {
  createConverter,
  getProjectCollection,
  getProjectDocument,
  type ProjectScope,
} from '@/infrastructure/firestore/collections';
import { defineQuery, type QueryDefinition } from '@/infrastructure/firestore/query-definition';

const PAGE_SIZE = 30;
const CUSTOMER_PAGE_SIZE = 10;
/** Firestore allows 30 disjunctions in a query, and the order number takes one. */
const MAX_SEARCH_CUSTOMER_COUNT = 29;

/** A null `status` matches every order. */
export function getOrdersQuery(scope: ProjectScope, status: OrderStatus | null): QueryDefinition<WithId<Order>> {
  return defineQuery(getProjectCollection(scope, 'orders'), {
    parameters: ['byStatus', status],
    limit: PAGE_SIZE,
    build: (orders) => query(orders, ...(status ? [where('status', '==', status)] : []), orderBy('number', 'desc')),
  });
}

export function getCustomerOrdersQuery(scope: ProjectScope, customerId: string): QueryDefinition<WithId<Order>> {
  return defineQuery(getProjectCollection(scope, 'orders'), {
    parameters: ['byCustomer', customerId],
    limit: CUSTOMER_PAGE_SIZE,
    build: (orders) => query(orders, where('customerId', '==', customerId), orderBy('number', 'desc')),
  });
}

/** Matches the order with `number` and the orders of `customerIds`. At least one of the two must be given. */
export function getOrderSearchQuery(
  scope: ProjectScope,
  number: number | null,
  customerIds: string[],
): QueryDefinition<WithId<Order>> {
  const customerConditions = customerIds.slice(0, MAX_SEARCH_CUSTOMER_COUNT).map((id) => where('customerId', '==', id));
  // A range, so that the query does not sort by a field that has an equality filter.
  const numberConditions = number === null ? [] : [and(where('number', '>=', number), where('number', '<=', number))];
  return defineQuery(getProjectCollection(scope, 'orders'), {
    parameters: ['search', number, ...customerIds],
    limit: PAGE_SIZE,
    build: (orders) => query(orders, or(...numberConditions, ...customerConditions), orderBy('number', 'desc')),
  });
}

/** The newest location that the customer sent. */
export function getSharedLocationQuery(scope: ProjectScope, conversationId: string): QueryDefinition<WithId<Message>> {
  const conversation = getProjectDocument(scope, 'conversations', conversationId);
  return defineQuery(collection(conversation, 'messages').withConverter(createConverter<Message>()), {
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
