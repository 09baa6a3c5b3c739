import {
  CHANNEL_CAPABILITIES,
  getQuotableExternalId,
  OperationError,
  type Conversation,
  type Message,
} from '@tafaddal/domain';
import { MESSAGES } from '@server/infrastructure/firestore/collections';
import { readDocument, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';

/** The field by which a reply quotes `quotedMessageId`. Empty if the channel does not have that message. */
export async function readQuote(
  { ref, channelKind }: Stored<Conversation>,
  quotedMessageId: string | undefined,
): Promise<Pick<Message, 'quotedExternalId'>> {
  if (!quotedMessageId) return {};
  if (!CHANNEL_CAPABILITIES[channelKind].hasQuotes) {
    throw new OperationError('invalid_input', `quotedMessageId cannot be sent on channelKind=${channelKind}`);
  }
  const message = await readDocument(getDocumentRef(ref, MESSAGES, quotedMessageId));
  const quotedExternalId = message && getQuotableExternalId(message);
  return quotedExternalId ? { quotedExternalId } : {};
}
