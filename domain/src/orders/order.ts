import type { CustomerLink } from '../customers/customer-link';
import type { Revisioned } from '../operations/revision';
import type { Project } from '../projects/project';

export const OPEN_ORDER_STATUSES = ['new', 'preparing', 'ready'] as const;
/** The statuses of the orders that count as sales. */
export const SOLD_ORDER_STATUSES = [...OPEN_ORDER_STATUSES, 'delivered'] as const;
export const ORDER_STATUSES = [...SOLD_ORDER_STATUSES, 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const FULFILLMENTS = ['pickup', 'delivery'] as const;
export type Fulfillment = (typeof FULFILLMENTS)[number];

/** A `number` holds 15 significant digits exactly, of which up to 3 are decimals. */
export const MAX_ORDER_TOTAL = 1e12;

export interface OrderItem {
  name: string;
  qty: number;
  unitPrice: number;
  /** Absent for free text. `unit` and `soldByWeight` are copies, which outlive a change to the catalog. */
  catalogItemId?: string;
  unit?: string;
  soldByWeight?: boolean;
}

export interface Order extends CustomerLink, Revisioned {
  projectId: string;
  number: number;
  items: OrderItem[];
  total: number;
  /** Read it with `getOrderCurrency`. */
  currency?: string;
  status: OrderStatus;
  dueAt?: Date | null;
  fulfillment?: Fulfillment | null;
  address?: string;
  /** Null or absent if no payment is recorded, as in release 1. Such an order is neither paid nor unpaid. */
  paidAmount?: number | null;
  /** Whether `paidAmount` is below `total`. A query cannot compare two fields. */
  isUnpaid?: boolean;
  /** `createNameTokens` of `customerName`. */
  customerNameTokens?: string[];
  /** The last `RecordDraft` that was saved into this order. */
  draftId?: string;
  notes: string;
  createdAt: Date;
}

export function isOpenOrderStatus(status: OrderStatus): boolean {
  return OPEN_ORDER_STATUSES.some((openStatus) => openStatus === status);
}

export function isOrderOverdue({ status, dueAt }: Pick<Order, 'status' | 'dueAt'>, now: Date): boolean {
  return isOpenOrderStatus(status) && (dueAt ?? now) < now;
}

/** An order of release 1 has no `currency`, and keeps the one that its project had at the upgrade. */
export function getOrderCurrency(
  order: Pick<Order, 'currency'>,
  project: Pick<Project, 'currency' | 'previousCurrencies'>,
): string {
  return order.currency ?? project.previousCurrencies?.[0] ?? project.currency;
}
