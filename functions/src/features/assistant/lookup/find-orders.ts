import {
  getLocalTime,
  OPEN_ORDER_STATUSES,
  ORDER_STATUSES,
  SOLD_ORDER_STATUSES,
  type Order,
  type OrderStatus,
} from '@tafaddal/domain';
import type { Query } from 'firebase-admin/firestore';
import { ORDERS } from '@server/infrastructure/firestore/collections';
import type { Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import type { AssistantRequest } from '../assistant-request';
import type { StaffIntent } from '../intent/staff-intent';
import { isInPeriod, type RecordFilter } from './record-filter';
import { scanRecords, type ScanResult } from './scan-records';

const ALL_TIME = { start: new Date(0), end: new Date('9999-01-01') };

function getDefaultStatuses({ orderNumber, orderTiming, payment, only, date }: StaffIntent): readonly OrderStatus[] {
  if (orderNumber !== null) return ORDER_STATUSES;
  if (orderTiming === 'overdue' || only === 'next') return OPEN_ORDER_STATUSES;
  return payment || (date && orderTiming !== 'placed') ? SOLD_ORDER_STATUSES : ORDER_STATUSES;
}

/** The range of `dueAt` that "overdue" or "next" requires, else null. */
function getDueRange({ intent, now }: AssistantRequest): RecordFilter['period'] {
  if (intent.orderTiming === 'overdue') return { ...ALL_TIME, end: now };
  return intent.only === 'next' ? { ...ALL_TIME, start: now } : null;
}

/**
 * A period applies to `dueAt`, the earliest first, and to `createdAt` for `orderTiming=placed` or an order without
 * `dueAt`. Otherwise the most recent is first.
 */
export async function findOrders(
  request: AssistantRequest,
  { customer, period }: RecordFilter,
  statuses = getDefaultStatuses(request.intent),
): Promise<ScanResult<Stored<Order>>> {
  const { project, intent } = request;
  const { orderNumber, orderTiming, payment, time, only } = intent;
  const dueRange = getDueRange(request);
  const duePeriod = (orderTiming === 'placed' ? null : period) ?? dueRange;
  const getInstant = ({ dueAt, createdAt }: Order): Date => (orderTiming !== 'placed' && dueAt) || createdAt;

  function createQueries(): Query<Order, Order>[] {
    const orders = getCollection(project.ref, ORDERS);
    if (orderNumber !== null) return [orders.where('number', '==', orderNumber)];
    if (customer) return [orders.where('customerId', '==', customer.id).orderBy('number', 'desc')];
    const query = orders.where('status', 'in', statuses);
    const rangeQueries = [
      duePeriod && query.where('dueAt', '>=', duePeriod.start).where('dueAt', '<', duePeriod.end).orderBy('dueAt'),
      period &&
        query.where('createdAt', '>=', period.start).where('createdAt', '<', period.end).orderBy('createdAt', 'desc'),
    ].filter((rangeQuery) => rangeQuery !== null);
    if (rangeQueries.length > 0) return rangeQueries;
    return [(payment ? query.where('isUnpaid', '==', payment === 'unpaid') : query).orderBy('number', 'desc')];
  }

  const isMatch = (order: Order): boolean =>
    (!customer || order.customerId === customer.id) &&
    statuses.includes(order.status) &&
    (!payment || (typeof order.paidAmount === 'number' && order.isUnpaid === (payment === 'unpaid'))) &&
    (!dueRange || (!!order.dueAt && isInPeriod(order.dueAt, dueRange))) &&
    (!time || getLocalTime(getInstant(order), project.timezone) === time) &&
    isInPeriod(getInstant(order), period);

  const results = await Promise.all(createQueries().map((query) => scanRecords(query, isMatch)));
  const records = [...new Map(results.flatMap((result) => result.records).map((order) => [order.id, order])).values()];
  records.sort((first, second) => second.number - first.number);
  if (duePeriod && only !== 'latest') records.sort((first, second) => +getInstant(first) - +getInstant(second));
  return { records, isPartial: results.some(({ isPartial }) => isPartial) };
}
