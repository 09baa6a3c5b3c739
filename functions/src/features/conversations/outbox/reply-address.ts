import { MINUTE_MS, type Conversation } from '@tafaddal/domain';
import { getIdentityRef } from '@server/features/customers/identities';
import { getParentProjectRef } from '@server/infrastructure/firestore/collections';
import { readDocument, type Stored } from '@server/infrastructure/firestore/read';
import { getConversationRef } from '../conversation-ref';

const SENDER_PHONE_LIFETIME_MS = 10 * MINUTE_MS;

/**
 * WhatsApp keeps reporting a customer's number only to a business that sends to it. But a number, unlike a user id, can
 * pass to a stranger, so it is used only just after a message from it, and while no later event has reassigned it.
 */
export async function readReplyAddress(conversation: Stored<Conversation>, now: Date): Promise<string> {
  const { id, ref, channelId, channelKind, customerExternalId, senderPhone, lastCustomerMessageAt } = conversation;
  const digits = senderPhone?.slice(1) ?? customerExternalId;
  const isRecent = +now - +(lastCustomerMessageAt ?? 0) < SENDER_PHONE_LIFETIME_MS;
  if (digits === customerExternalId || !isRecent) return customerExternalId;
  const projectRef = getParentProjectRef(ref);
  const holder = await readDocument(getIdentityRef(projectRef, channelKind, digits));
  const isCurrent = holder && !holder.replacedAt && getConversationRef(projectRef, { ...holder, channelId }).id === id;
  return isCurrent ? digits : customerExternalId;
}
