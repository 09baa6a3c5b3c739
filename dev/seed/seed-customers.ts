import { DAY_MS } from '@tafaddal/domain';
import { CUSTOMERS } from '@tafaddal/functions/src/infrastructure/firestore/collections';
import { getDocumentRef } from '@tafaddal/functions/src/infrastructure/firestore/references';
import type { SampleBusiness } from './sample-business';
import type { SeedContext } from './seed-context';

interface CustomerFields {
  customerId: string;
  customerName: string | null;
  conversationId: string | null;
}

/** The customer fields of an order or an appointment. */
export function listCustomerFields({ conversations, walkInCustomers }: SampleBusiness): CustomerFields[] {
  return [
    ...conversations.map(({ id, name }) => ({ customerId: id, customerName: name, conversationId: id })),
    ...walkInCustomers.map(({ id, name }) => ({ customerId: id, customerName: name, conversationId: null })),
  ];
}

export function seedCustomers({ business, project, batch, now }: SeedContext): void {
  for (const customer of [...business.conversations, ...business.walkInCustomers]) {
    batch.create(getDocumentRef(project.ref, CUSTOMERS, customer.id), {
      projectId: project.id,
      name: customer.name,
      phone: customer.phone ?? null,
      channelIds: 'kind' in customer ? [customer.kind] : [],
      searchTokens: [],
      firstSeenAt: new Date(now.getTime() - 7 * DAY_MS),
    });
  }
}
