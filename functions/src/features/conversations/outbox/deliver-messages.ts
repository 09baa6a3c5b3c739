import type { DeliveryState } from '@tafaddal/domain';
import * as logger from 'firebase-functions/logger';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { DecryptionError } from '@server/infrastructure/encryption';
import { attemptDelivery, type AttemptResult } from './attempt-delivery';
import { claimMessage, type DeliveryClaim, type ConversationKey } from './claim-message';
import { recordAttempt } from './record-attempt';

const MAX_ATTEMPT_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 500;

function getDeliveryState({ attemptCount }: DeliveryClaim, { failureCode }: AttemptResult): DeliveryState {
  if (!failureCode) return 'sent';
  return failureCode === 'provider_unavailable' && attemptCount < MAX_ATTEMPT_COUNT ? 'queued' : 'failed';
}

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
  const deliveryStates = new Map<string, DeliveryState>();
  for (;;) {
    const claim = await claimMessage(dependencies, conversation);
    if (!claim) break;
    const result = await attemptDelivery(dependencies, claim).catch((error: unknown) =>
      postponeDelivery(dependencies, claim, error),
    );
    if (!result) break;
    const deliveryState = getDeliveryState(claim, result);
    const remainingCount = await recordAttempt(dependencies, claim, { ...result, deliveryState });
    deliveryStates.set(claim.messageId, deliveryState);
    if (!remainingCount) break;
    if (deliveryState === 'queued') await sleep(FIRST_RETRY_DELAY_MS * claim.attemptCount ** 2);
  }
  return deliveryStates;
}
