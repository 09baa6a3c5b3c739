import Big from 'big.js';
import type { CustomerLink } from '../customers/customer-link';
import type { Revisioned } from '../operations/revision';
import type { OrderItem } from './operations';

export const ORDER_STATUSES = ['new', 'preparing', 'ready', 'delivered', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** A `number` holds 15 significant digits exactly, of which 2 are the decimals. */
export const MAX_ORDER_TOTAL = 1e12;

export interface Order extends CustomerLink, Revisioned {
  projectId: string;
  number: number;
  items: OrderItem[];
  total: number;
  status: OrderStatus;
  notes: string;
  createdAt: Date;
}

/** Sums in decimal arithmetic and rounds half up to 2 decimals, so 1 × 1.005 gives 1.01. */
export function calculateOrderTotal(items: Pick<OrderItem, 'qty' | 'unitPrice'>[]): number {
  return items
    .reduce((sum, item) => sum.plus(new Big(item.unitPrice).times(item.qty)), new Big(0))
    .round(2, Big.roundHalfUp)
    .toNumber();
}
