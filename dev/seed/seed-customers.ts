import { type CustomerLink, DAY_MS, MINUTE_MS } from '@tafaddal/domain';
import { getConversationRef } from '@tafaddal/functions/src/features/conversations/conversation-ref';
import { getIdentityRef } from '@tafaddal/functions/src/features/customers/identities';
import { createCustomer } from '@tafaddal/functions/src/features/customers/write-customer';
import { CUSTOMERS } from '@tafaddal/functions/src/infrastructure/firestore/collections';
import { getDocumentRef } from '@tafaddal/functions/src/infrastructure/firestore/references';
import type { SeedContext } from './seed-context';

const WALK_IN_AGE_MS = 10 * DAY_MS;

export function listCustomerLinks({ business, project }: SeedContext): CustomerLink[] {
  return [...business.conversations, ...business.walkInCustomers].map((sample) => ({
    customerId: sample.id,
    customerName: sample.name,
    customerPhone: sample.phone ?? null,
    conversationId:
      'kind' in sample ? getConversationRef(project.ref, { channelId: sample.kind, customerId: sample.id }).id : null,
  }));
}

export function seedCustomers({ business, project, transaction, now }: SeedContext): void {
  for (const sample of [...business.conversations, ...business.walkInCustomers]) {
    const { id: customerId, name, phone = null, note } = sample;
    const ageMs = 'kind' in sample ? (sample.ageMin + sample.steps.length) * MINUTE_MS : WALK_IN_AGE_MS;
    const channelIds = 'kind' in sample ? [sample.kind] : [];
    const context = { project, transaction, now: new Date(now.getTime() - ageMs) };
    createCustomer(context, getDocumentRef(project.ref, CUSTOMERS, customerId), { name, phone, note, channelIds });
    if (phone) transaction.create(getIdentityRef(project.ref, 'phone', phone), { customerId });
  }
}
