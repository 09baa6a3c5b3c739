import { AUTOMATIC_ECHO_WINDOW_MS, type Conversation, type Message } from '@tafaddal/domain';
import { idSchema } from '@tafaddal/domain/schemas';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { MESSAGES } from '@server/infrastructure/firestore/collections';
import { readDocument, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';

const PRECEDING_MESSAGE_COUNT = 5;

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

/** An automatic echo can arrive so late that the message which caused it is no longer the customer's last. */
export async function followsCustomerMessage(
  conversationRef: DocumentRef<Conversation>,
  sentAt: Date,
): Promise<boolean> {
  const precedingMessages = getCollection(conversationRef, MESSAGES)
    .where('sentAt', '>=', subMilliseconds(sentAt, AUTOMATIC_ECHO_WINDOW_MS))
    .where('sentAt', '<=', sentAt);
  const messages = await readQuery(precedingMessages.orderBy('sentAt', 'desc').limit(PRECEDING_MESSAGE_COUNT));
  return messages.some(({ sender }) => sender === 'customer');
}
