import { hasUnseenMessage } from '@tafaddal/domain';
import * as logger from 'firebase-functions/logger';
import { MESSAGES } from '@server/infrastructure/firestore/collections';
import { readQuery } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import type { ProviderConnection } from '@server/shared/channel-routes';
import type { DeliveryClaim } from './claim-message';

/** Never rejects and is not retried: the reply has been sent, and the next receipt covers the same messages. */
export async function sendReadReceipt(
  { adapter, credentials }: ProviderConnection,
  { conversation, readSequence }: DeliveryClaim,
): Promise<void> {
  if (!readSequence) return;
  const readMessages = getCollection(conversation.ref, MESSAGES).where('inboundSequence', '<=', readSequence);
  try {
    const [message] = await readQuery(readMessages.orderBy('inboundSequence', 'desc').limit(1));
    if (!message?.externalId) return;
    await adapter.markRead(credentials, {
      customerExternalId: conversation.customerExternalId,
      externalId: message.externalId,
      isLatest: !hasUnseenMessage(conversation, readSequence),
    });
  } catch (error) {
    logger.warn('Read receipt failed', { path: conversation.ref.path, cause: String(error) });
  }
}
