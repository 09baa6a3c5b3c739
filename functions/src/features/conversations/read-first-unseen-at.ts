import { hasUnseenMessage, type Conversation } from '@tafaddal/domain';
import { MESSAGES } from '@server/infrastructure/firestore/collections';
import { readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';

/** If a reply answers only some of the unanswered messages, the wait continues from the first of the others. */
export async function readFirstUnseenAt(
  conversation: Stored<Conversation>,
  lastSeenSequence: number,
): Promise<Date | undefined> {
  if (lastSeenSequence <= conversation.answeredSequence || !hasUnseenMessage(conversation, lastSeenSequence)) {
    return undefined;
  }
  const unseenMessages = getCollection(conversation.ref, MESSAGES).where('inboundSequence', '>', lastSeenSequence);
  const [message] = await readQuery(unseenMessages.orderBy('inboundSequence').limit(1));
  return message?.editedAt ?? message?.sentAt;
}
