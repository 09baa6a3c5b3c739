import type { Order, OrderStatus, WithId } from '@tafaddal/domain';
import { orderBy, query, where } from 'firebase/firestore';
import { getProjectCollection, type ProjectScope } from '../../../infrastructure/firestore/collections';
import { defineQuery, type QueryDefinition } from '../../../infrastructure/firestore/query-definition';

const PAGE_SIZE = 30;
const CUSTOMER_PAGE_SIZE = 10;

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
