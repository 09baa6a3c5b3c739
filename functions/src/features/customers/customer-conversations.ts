import { LIMITS, type Conversation, type Project } from '@tafaddal/domain';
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
    .limit(customerIds.length * LIMITS.channelCount);
}
