import type { Conversation, Message } from '@tafaddal/domain';
import { MESSAGES } from '../../../infrastructure/firestore/collections';
import { readQuery, type Stored } from '../../../infrastructure/firestore/read';
import { getCollection, type DocumentRef } from '../../../infrastructure/firestore/references';

export async function findMessageByExternalId(
  conversationRef: DocumentRef<Conversation>,
  externalId: string,
): Promise<Stored<Message> | null> {
  const messages = getCollection(conversationRef, MESSAGES);
  const [message] = await readQuery(messages.where('externalIds', 'array-contains', externalId).limit(1));
  return message ?? null;
}
