import { truncateText, type Conversation, type Message } from '@tafaddal/domain';

const PREVIEW_LENGTH = 120;

type LastMessageFields = Pick<
  Conversation,
  | 'lastMessageId'
  | 'lastMessageAt'
  | 'lastPreview'
  | 'lastContentType'
  | 'lastSender'
  | 'lastSenderUserId'
  | 'isLastMessageFailed'
  | 'lastCustomerMessage'
>;

export function getLastMessageFields(messageId: string, message: Message): LastMessageFields {
  const { contentType } = message;
  const preview = truncateText(message.text.replace(/\s+/g, ' ').trim(), PREVIEW_LENGTH);
  return {
    ...(message.sender === 'customer' && { lastCustomerMessage: { id: messageId, preview, contentType } }),
    lastMessageId: messageId,
    lastMessageAt: message.sentAt,
    lastPreview: preview,
    lastContentType: contentType,
    lastSender: message.sender,
    lastSenderUserId: message.senderUserId,
    isLastMessageFailed: message.deliveryState === 'failed',
  };
}

/** After a holding line or an automatic echo the preview still shows what the customer is waiting about. */
export function getLastMessageChanges(messageId: string, message: Message): Partial<LastMessageFields> {
  return message.handoverReason || message.isAutomatic
    ? { lastMessageAt: message.sentAt }
    : getLastMessageFields(messageId, message);
}
