import type { CustomerLink } from '../customers/customer-link';
import type { Revisioned } from '../operations/revision';
import type { OrderItem } from './operations';

export const ORDER_STATUSES = ['new', 'preparing', 'ready', 'delivered', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** A `number` holds 15 significant digits exactly, of which up to 3 are decimals. */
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
