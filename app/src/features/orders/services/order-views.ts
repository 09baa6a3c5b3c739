import {
  addLocalDays,
  getLocalInstant,
  OPEN_ORDER_STATUSES,
  ORDER_STATUSES,
  SOLD_ORDER_STATUSES,
  type LocalDate,
} from '@tafaddal/domain';
import type { OrderFilter } from './orders.service';

export const COUNTED_ORDER_VIEWS = ['today', 'tomorrow', 'overdue', 'unpaid'] as const;
export type OrderView = 'all' | (typeof COUNTED_ORDER_VIEWS)[number];

export const VIEW_STATUSES: Record<OrderView, OrderFilter['statuses']> = {
  all: ORDER_STATUSES,
  today: SOLD_ORDER_STATUSES,
  tomorrow: SOLD_ORDER_STATUSES,
  overdue: OPEN_ORDER_STATUSES,
  unpaid: SOLD_ORDER_STATUSES,
};

const PAGE_SIZE = 30;
/** A view's count is exact up to the size of its first page. */
const COUNTED_PAGE_SIZE = 100;

export function getDayRange(date: LocalDate, timezone: string): { start: Date; end: Date } {
  return { start: getLocalInstant(date, timezone), end: getLocalInstant(addLocalDays(date, 1), timezone) };
}

/** `overdue` includes the rest of `today`, so that one listener serves all day. Narrow it with `isOrderOverdue`. */
export function getViewFilter(view: OrderView, today: LocalDate, timezone: string): Omit<OrderFilter, 'statuses'> {
  if (view === 'all') return { limit: PAGE_SIZE };
  if (view === 'unpaid') return { isUnpaid: true, limit: COUNTED_PAGE_SIZE };
  const { start, end } = getDayRange(addLocalDays(today, view === 'tomorrow' ? 1 : 0), timezone);
  return { dueRange: { start: view === 'overdue' ? new Date(0) : start, end }, limit: COUNTED_PAGE_SIZE };
}
