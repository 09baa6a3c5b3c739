import { calculateOrderTotal, MINUTE_MS } from '@tafaddal/domain';
import { ORDERS } from '@tafaddal/functions/src/infrastructure/firestore/collections';
import { getDocumentRef } from '@tafaddal/functions/src/infrastructure/firestore/references';
import { SHOP_ORDERS } from './data/shop-orders';
import type { SeedContext } from './seed-context';
import { listCustomerFields } from './seed-customers';

export function seedOrders({ business, project, batch, now }: SeedContext): void {
  SHOP_ORDERS.forEach(({ customerId, ageMin, status, items, notes = '' }, index) => {
    const customer = listCustomerFields(business).find((candidate) => candidate.customerId === customerId);
    if (!customer) throw new Error(`Sample order refers to unknown customerId=${customerId}`);
    const createdAt = new Date(now.getTime() - ageMin * MINUTE_MS);
    const total = calculateOrderTotal(items);
    batch.create(getDocumentRef(project.ref, ORDERS), {
      ...customer,
      projectId: project.id,
      number: index + 1,
      items,
      total,
      status,
      notes,
      createdAt,
    });
  });
}
