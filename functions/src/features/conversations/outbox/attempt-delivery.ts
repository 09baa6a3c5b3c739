import { hasProvider, isReplyWindowOpen, type DeliveryFailureCode } from '@tafaddal/domain';
import * as logger from 'firebase-functions/logger';
import { ProviderError } from '@server/infrastructure/channels/provider-error';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { MESSAGES } from '@server/infrastructure/firestore/collections';
import { requireDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { readProviderConnection, type ProviderConnection } from '@server/shared/channel-routes';
import type { DeliveryClaim } from './claim-message';
import { isReminderCurrent } from './is-reminder-current';
import { listPendingParts, resolveMessagePart } from './message-parts';
import { recordAcceptedParts } from './record-accepted-parts';
import { getReplyAddress } from './reply-address';

export interface AttemptResult {
  /** Null if the provider accepted every part. */
  failureCode: DeliveryFailureCode | null;
  /** The accepted parts, those of earlier attempts included. Absent if no request was made. */
  externalIds?: (string | null)[];
  /** Set if a provider accepted every part. */
  connection?: ProviderConnection;
}

/** Sends the parts of the claimed message that the provider has not accepted yet. */
export async function attemptDelivery(dependencies: Dependencies, claim: DeliveryClaim): Promise<AttemptResult> {
  const { conversation, channel, messageId, refusal } = claim;
  if (refusal || !channel?.connected) return { failureCode: refusal ?? 'channel_disconnected' };
  // A visitor reads the stored message, so marking it as sent is its delivery.
  if (!hasProvider(channel.kind)) return { failureCode: null, externalIds: [messageId] };

  const [message, connection] = await Promise.all([
    claim.message ?? requireDocument(getDocumentRef(conversation.ref, MESSAGES, messageId)),
    readProviderConnection(dependencies, channel),
  ]);
  if (!connection) return { failureCode: 'channel_disconnected' };
  const now = dependencies.clock.now();
  const isHumanAgent = !message.template && !isReplyWindowOpen(conversation, now);
  if (isHumanAgent && !(message.senderUserId && isReplyWindowOpen(conversation, now, channel))) {
    return { failureCode: 'window_closed' };
  }
  if (message.remindedAppointmentId && !(await isReminderCurrent(message, dependencies.clock.now()))) {
    return { failureCode: 'reminder_outdated' };
  }

  const { adapter, credentials, isAccountConfirmed } = connection;
  const customerExternalId = getReplyAddress(conversation, now);
  const externalIds = [...(message.externalIds ?? [])];
  const receiptAddress = { messageId, conversationId: conversation.id, recipientId: conversation.customerExternalId };
  const pendingParts = listPendingParts(message, channel.kind);
  try {
    for (const pendingPart of pendingParts) {
      const request = {
        customerExternalId,
        isAccountConfirmed,
        isHumanAgent,
        part: resolveMessagePart(dependencies, message, pendingPart.part),
        receiptAddress: pendingPart.isLast ? receiptAddress : undefined,
        quotedExternalId: pendingPart.index === 0 ? message.quotedExternalId : undefined,
      };
      externalIds[pendingPart.index] = await adapter.sendPart(credentials, request);
      if (pendingPart !== pendingParts.at(-1) && !(await recordAcceptedParts(dependencies, claim, externalIds))) {
        return { failureCode: 'outcome_unknown', externalIds };
      }
    }
    return { failureCode: null, externalIds, connection };
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    logger.warn('Delivery attempt failed', { path: message.ref.path, cause: error.message });
    return { failureCode: error.failureCode, externalIds };
  }
}
