import { SECOND_MS, type DeliveryFailureCode, type DeliveryState } from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import * as logger from 'firebase-functions/logger';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { DecryptionError } from '@server/infrastructure/encryption';
import { attemptDelivery } from './attempt-delivery';
import { claimMessage, type DeliveryClaim, type ConversationKey } from './claim-message';
import { recordAttempt } from './record-attempt';
import { sendReadReceipt } from './send-read-receipt';

/** The delays between the three attempts. An outage fails sooner, so that its customer returns to Waiting. */
const RETRY_DELAYS_MS: Partial<Record<DeliveryFailureCode, number[]>> = {
  provider_unavailable: [SECOND_MS, 6 * SECOND_MS],
  // WhatsApp allows one message to a customer every 6 seconds.
  rate_limited: [6 * SECOND_MS, 24 * SECOND_MS],
};

/** Releases the lease without counting the attempt, so that `recoverStalledConversations` sends the message later. */
async function postponeDelivery(dependencies: Dependencies, claim: DeliveryClaim, error: unknown): Promise<null> {
  if (!(error instanceof DecryptionError)) throw error;
  logger.error('Delivery postponed', { path: claim.conversation.ref.path, cause: error.message });
  const uncountedClaim = { ...claim, attemptCount: claim.attemptCount - 1 };
  await recordAttempt(dependencies, uncountedClaim, { deliveryState: 'queued', failureCode: 'provider_unavailable' });
  return null;
}

/**
 * Sends the queued messages of `conversation` in order, and returns the state of each by its id. If another worker is
 * sending, it returns at once: that worker continues until the outbox is empty.
 */
export async function deliverMessages(
  dependencies: Dependencies,
  conversation: ConversationKey,
): Promise<Map<string, DeliveryState>> {
  const { clock } = dependencies;
  const deliveryStates = new Map<string, DeliveryState>();
  const readReceipts: Promise<void>[] = [];
  for (let heldClaim = conversation.claim; ; heldClaim = undefined) {
    const claim = heldClaim ?? (await claimMessage(dependencies, conversation));
    if (!claim) break;
    const result = await attemptDelivery(dependencies, claim).catch((error: unknown) =>
      postponeDelivery(dependencies, claim, error),
    );
    if (!result) break;
    const { failureCode, connection } = result;
    if (connection) readReceipts.push(sendReadReceipt(connection, claim));
    const retryDelayMs = failureCode && RETRY_DELAYS_MS[failureCode]?.[claim.attemptCount - 1];
    const retryAt = retryDelayMs ? addMilliseconds(clock.now(), retryDelayMs) : undefined;
    const finalState = failureCode ? 'failed' : 'sent';
    const deliveryState = retryAt ? 'queued' : finalState;
    const remainingCount = await recordAttempt(dependencies, claim, { ...result, deliveryState, retryAt });
    deliveryStates.set(claim.messageId, deliveryState);
    if (!remainingCount) break;
    if (retryDelayMs) await clock.sleep(retryDelayMs);
  }
  await Promise.all(readReceipts);
  return deliveryStates;
}
