import Big from 'big.js';
import { getCatalogItemKey } from '../catalog/catalog-item';
import { calculateItemsTotal } from '../projects/money';
import type { Order, OrderItem } from './order';

type Amounts = Pick<OrderItem, 'qty' | 'unitPrice'>;

export interface ItemTotal {
  name: string;
  unit: string;
  qty: number;
  orderCount: number;
}

function serializeAmounts(items: Amounts[]): string {
  return JSON.stringify(items.map(({ qty, unitPrice }) => [qty, unitPrice]));
}

/** A stored total stays until an amount changes, because release 1 rounded every currency to 2 decimals. */
export function calculateOrderTotal(
  items: Amounts[],
  currency: string,
  storedOrder?: Pick<Order, 'items' | 'total'> | null,
): number {
  const isUnchanged = storedOrder && serializeAmounts(storedOrder.items) === serializeAmounts(items);
  return isUnchanged ? storedOrder.total : calculateItemsTotal(items, currency);
}

/** What the customer still owes: negative after an overpayment, and null if no payment is recorded. */
export function calculateBalance({ total, paidAmount = null }: Pick<Order, 'total' | 'paidAmount'>): number | null {
  return paidAmount === null ? null : new Big(total).minus(paidAmount).toNumber();
}

/** Sums `qty` by name and unit, whatever the spelling. The item that is in the most orders comes first. */
export function calculateItemTotals(orders: Pick<Order, 'items'>[]): ItemTotal[] {
  const totalsByKey = new Map<string, ItemTotal>();
  for (const { items } of orders) {
    const orderTotals = new Set<ItemTotal>();
    for (const { name, unit = '', qty } of items) {
      const key = getCatalogItemKey({ name, unit });
      const total = totalsByKey.get(key) ?? { name, unit, qty: 0, orderCount: 0 };
      total.qty = new Big(total.qty).plus(qty).toNumber();
      totalsByKey.set(key, total);
      orderTotals.add(total);
    }
    for (const total of orderTotals) total.orderCount += 1;
  }
  return [...totalsByKey.values()].sort(
    (first, second) => second.orderCount - first.orderCount || second.qty - first.qty,
  );
}
