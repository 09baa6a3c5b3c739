import { hasProvider, hasUnseenMessage } from '@tafaddal/domain';
import * as logger from 'firebase-functions/logger';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { MESSAGES } from '@server/infrastructure/firestore/collections';
import { readQuery } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { readProviderConnection } from '@server/shared/channel-routes';
import type { DeliveryClaim } from './claim-message';

/** Never rejects and is not retried: the reply has been sent, and the next receipt covers the same messages. */
export async function sendReadReceipt(
  dependencies: Dependencies,
  { channel, conversation, readSequence }: DeliveryClaim,
): Promise<void> {
  if (!readSequence || !channel || !hasProvider(channel.kind)) return;
  const readMessages = getCollection(conversation.ref, MESSAGES).where('inboundSequence', '<=', readSequence);
  try {
    const [[message], connection] = await Promise.all([
      readQuery(readMessages.orderBy('inboundSequence', 'desc').limit(1)),
      readProviderConnection(dependencies, channel),
    ]);
    if (!message?.externalId) return;
    await connection?.adapter.markRead(connection.credentials, {
      customerExternalId: conversation.customerExternalId,
      externalId: message.externalId,
      isLatest: !hasUnseenMessage(conversation, readSequence),
    });
  } catch (error) {
    logger.warn('Read receipt failed', { path: conversation.ref.path, cause: String(error) });
  }
}
