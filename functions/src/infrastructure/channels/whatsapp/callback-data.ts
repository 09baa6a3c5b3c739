import { idSchema } from '@tafaddal/domain/schemas';
import type { ReceiptEvent } from '../inbound-event';

/** What WhatsApp returns in each receipt of a message. */
export interface ReceiptAddress {
  conversationId: string;
  messageId: string;
  /** The conversation's `customerExternalId`. */
  recipientId: string;
}

export function formatCallbackData({ conversationId, messageId, recipientId }: ReceiptAddress): string {
  return [messageId, conversationId, recipientId].join(' ');
}

/**
 * `text` is only a message id under schemaVersion 1, and any text if another app on the account sent the message. The
 * result has no `conversationId` if the receipt names the recipient by another id, which must then be linked to them.
 */
export function parseCallbackData(
  text: string,
  recipientId: string,
): Pick<ReceiptEvent, 'messageId' | 'conversationId'> {
  const [messageId, conversationId, sentRecipientId] = text.split(' ');
  const isAddress = [messageId, conversationId].every((id) => idSchema.safeParse(id).success);
  return { messageId, ...(isAddress && sentRecipientId === recipientId && { conversationId }) };
}
