import { isReplyWindowOpen, type Conversation } from '@tafaddal/domain';
import { readDocument, type Stored } from '@server/infrastructure/firestore/read';
import { getChannelRef } from './channel-routes';

/** Reads the channel only after the ordinary window, and outside any transaction, so it may follow writes. */
export async function canStaffReply(conversation: Stored<Conversation>, now: Date): Promise<boolean> {
  if (isReplyWindowOpen(conversation, now)) return true;
  const channel = await readDocument(getChannelRef(conversation.ref.firestore, conversation));
  return isReplyWindowOpen(conversation, now, channel);
}
