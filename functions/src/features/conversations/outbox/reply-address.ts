import { MINUTE_MS, type Conversation } from '@tafaddal/domain';

const SENDER_PHONE_LIFETIME_MS = 10 * MINUTE_MS;

/**
 * WhatsApp keeps reporting a customer's number only to a business that sends to it. But a number, unlike a user id, can
 * pass to a stranger, so it is used only just after a message from it, and while no later event has reassigned it.
 */
export function getReplyAddress(conversation: Conversation, now: Date): string {
  const { customerExternalId, senderPhone, lastCustomerMessageAt } = conversation;
  const isRecent = +now - +(lastCustomerMessageAt ?? 0) < SENDER_PHONE_LIFETIME_MS;
  return senderPhone && isRecent ? senderPhone.slice(1) : customerExternalId;
}
