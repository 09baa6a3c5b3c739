import type { Conversation, Project } from '@tafaddal/domain';
import { CONVERSATIONS } from '@server/infrastructure/firestore/collections';
import { getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { createHashedId } from '@server/infrastructure/hash';

/** A customer has one conversation per channel. */
export function getConversationRef(
  projectRef: DocumentRef<Project>,
  { channelId, customerId }: Pick<Conversation, 'channelId' | 'customerId'>,
): DocumentRef<Conversation> {
  return getDocumentRef(projectRef, CONVERSATIONS, createHashedId(channelId, customerId));
}
