import type { Conversation, Message } from '@tafaddal/domain';
import { idSchema } from '@tafaddal/domain/schemas';
import { MESSAGES } from '@server/infrastructure/firestore/collections';
import { readDocument, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';

/** `messageId` is the provider's callback data, which another app on the same account may have set to any text. */
export async function findMessageByExternalId(
  conversationRef: DocumentRef<Conversation>,
  { externalId, messageId }: { externalId: string; messageId?: string },
): Promise<Stored<Message> | null> {
  if (idSchema.safeParse(messageId).success) {
    const candidate = await readDocument(getDocumentRef(conversationRef, MESSAGES, messageId));
    if (candidate?.externalIds?.includes(externalId)) return candidate;
  }
  const messages = getCollection(conversationRef, MESSAGES);
  const [message] = await readQuery(messages.where('externalIds', 'array-contains', externalId).limit(1));
  return message ?? null;
}
