import { calculateItemsTotal, createNameTokens, HOUR_MS, MINUTE_MS } from '@tafaddal/domain';
import { FIRST_ORDER_NUMBER, getOrderCounterRef } from '@tafaddal/functions/src/features/orders/order-number';
import { ORDERS } from '@tafaddal/functions/src/infrastructure/firestore/collections';
import { getDocumentRef } from '@tafaddal/functions/src/infrastructure/firestore/references';
import { SHOP_ORDERS } from './data/shop-orders';
import type { SeedContext } from './seed-context';
import { listCustomerLinks } from './seed-customers';

export function seedOrders(context: SeedContext): void {
  const { project, transaction, now } = context;
  transaction.set(getOrderCounterRef(project.ref), { nextNumber: FIRST_ORDER_NUMBER + SHOP_ORDERS.length });
  transaction.update(project.ref, { hasPayments: true });
  SHOP_ORDERS.forEach(({ customerId, ageMin, dueInHours, items, ...fields }, index) => {
    const customer = listCustomerLinks(context).find((candidate) => candidate.customerId === customerId);
    if (!customer) throw new Error(`Sample order refers to unknown customerId=${customerId}`);
    const createdAt = new Date(now.getTime() - ageMin * MINUTE_MS);
    const total = calculateItemsTotal(items, project.currency);
    transaction.create(getDocumentRef(project.ref, ORDERS), {
      ...customer,
      projectId: project.id,
      number: FIRST_ORDER_NUMBER + index,
      customerNameTokens: createNameTokens(customer.customerName),
      items,
      total,
      currency: project.currency,
      dueAt: dueInHours === undefined ? null : new Date((Math.floor(+now / HOUR_MS) + dueInHours) * HOUR_MS),
      paidAmount: 0,
      isUnpaid: (fields.paidAmount ?? 0) < total,
      notes: '',
      ...fields,
      createdAt,
    });
  });
}
