import type { Conversation, Project } from '@tafaddal/domain';
import { getConversationKey, type IdentityHolder } from '@server/features/customers/identities';
import { CONVERSATIONS } from '@server/infrastructure/firestore/collections';
import { getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { createHashedId } from '@server/infrastructure/hash';

/** The conversation of one identity. To find all of a customer's, query by `customerId`. */
export function getConversationRef(
  projectRef: DocumentRef<Project>,
  { channelId, ...holder }: IdentityHolder & { channelId: string },
): DocumentRef<Conversation> {
  return getDocumentRef(projectRef, CONVERSATIONS, createHashedId(channelId, getConversationKey(holder)));
}
