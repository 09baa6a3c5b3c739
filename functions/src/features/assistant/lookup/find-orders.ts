import type { Order, OrderStatus } from '@tafaddal/domain';
import type { Query } from 'firebase-admin/firestore';
import { ORDERS } from '@server/infrastructure/firestore/collections';
import type { Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import type { AssistantRequest } from '../assistant-request';
import { getCustomerIds, isInPeriod, type RecordFilter } from './record-filter';
import { scanRecords, type ScanResult } from './scan-records';

export const OPEN_STATUSES: OrderStatus[] = ['new', 'preparing', 'ready'];

/** The most recent first. Null `statuses` means any status. */
export function findOrders(
  { project, intent: { orderNumber } }: AssistantRequest,
  filter: RecordFilter,
  statuses: OrderStatus[] | null,
): Promise<ScanResult<Stored<Order>>> {
  const { period } = filter;
  const customerIds = getCustomerIds(filter);

  function createQuery(): Query<Order, Order> {
    const orders = getCollection(project.ref, ORDERS);
    if (orderNumber !== null) return orders.where('number', '==', orderNumber);
    if (customerIds) return orders.where('customerId', 'in', customerIds).orderBy('number', 'desc');
    if (period) {
      return orders
        .where('createdAt', '>=', period.start)
        .where('createdAt', '<', period.end)
        .orderBy('createdAt', 'desc');
    }
    return (statuses ? orders.where('status', 'in', statuses) : orders).orderBy('number', 'desc');
  }

  return scanRecords(
    createQuery(),
    (order) =>
      (!customerIds || customerIds.includes(order.customerId)) &&
      (!statuses || statuses.includes(order.status)) &&
      isInPeriod(order.createdAt, period),
  );
}
