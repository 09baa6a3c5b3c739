import { hasUnseenMessage, type Conversation } from '@tafaddal/domain';
import * as logger from 'firebase-functions/logger';
import { MESSAGES } from '@server/infrastructure/firestore/collections';
import { readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import type { ProviderConnection } from '@server/shared/channel-routes';
import type { DeliveryClaim } from './claim-message';

/** The provider's id of the customer's last message up to `readSequence`. */
async function findExternalId(conversation: Stored<Conversation>, readSequence: number): Promise<string | null> {
  const { ref, inboundSequence, lastInboundExternalId } = conversation;
  if (lastInboundExternalId && readSequence >= inboundSequence) return lastInboundExternalId;
  const readMessages = getCollection(ref, MESSAGES).where('inboundSequence', '<=', readSequence);
  const [message] = await readQuery(readMessages.orderBy('inboundSequence', 'desc').limit(1));
  return message?.externalId ?? null;
}

/** Never rejects and is not retried: the reply has been sent, and the next receipt covers the same messages. */
export async function sendReadReceipt(
  { adapter, credentials }: ProviderConnection,
  { conversation, readSequence }: DeliveryClaim,
): Promise<void> {
  if (!readSequence) return;
  try {
    const externalId = await findExternalId(conversation, readSequence);
    if (!externalId) return;
    await adapter.markRead(credentials, {
      customerExternalId: conversation.customerExternalId,
      externalId,
      isLatest: !hasUnseenMessage(conversation, readSequence),
    });
  } catch (error) {
    logger.warn('Read receipt failed', { path: conversation.ref.path, cause: String(error) });
  }
}
