import { LIMITS, type Conversation, type Customer, type Project } from '@tafaddal/domain';
import type { Query } from 'firebase-admin/firestore';
import { CONVERSATIONS } from '@server/infrastructure/firestore/collections';
import { getCollection, type DocumentRef } from '@server/infrastructure/firestore/references';

/** Every conversation of `customerIds` (1 to 30). */
export function getCustomerConversationsQuery(
  projectRef: DocumentRef<Project>,
  customerIds: string[],
): Query<Conversation, Conversation> {
  return getCollection(projectRef, CONVERSATIONS)
    .where('customerId', 'in', customerIds)
    .limit(customerIds.length * LIMITS.channelCount * (LIMITS.mergesPerCustomer + 1));
}

export type CopiedCustomer = Pick<Customer, 'name' | 'phone' | 'note' | 'blocked'>;

/** A member with a limited inbox cannot read the customer's own document. */
export function getConversationCopies({
  name,
  phone,
  note,
}: CopiedCustomer): Pick<Conversation, 'customerName' | 'customerPhone' | 'customerNote'> {
  return { customerName: name, customerPhone: phone, ...(note !== undefined && { customerNote: note }) };
}
