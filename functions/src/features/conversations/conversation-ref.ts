import type { Conversation, Project } from '@tafaddal/domain';
import { CONVERSATIONS } from '../../infrastructure/firestore/collections';
import { getDocumentRef, type DocumentRef } from '../../infrastructure/firestore/references';
import { createHashedId } from '../../infrastructure/hash';

/** A customer has one conversation per channel. */
export function getConversationRef(
  projectRef: DocumentRef<Project>,
  { channelId, customerId }: Pick<Conversation, 'channelId' | 'customerId'>,
): DocumentRef<Conversation> {
  return getDocumentRef(projectRef, CONVERSATIONS, createHashedId(channelId, customerId));
}
