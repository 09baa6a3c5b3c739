import { MINUTE_MS, type Conversation, type Message } from '@tafaddal/domain';
import type { MessageEvent, ReceiptEvent } from '../../../infrastructure/channels/inbound-event';
import { MESSAGES } from '../../../infrastructure/firestore/collections';
import { readDocument, readQuery, type Stored } from '../../../infrastructure/firestore/read';
import { getCollection, type DocumentRef } from '../../../infrastructure/firestore/references';
import { findMessageByExternalId } from './find-message';

const CANDIDATE_COUNT = 10;
const MAX_ECHO_DELAY_MS = 5 * MINUTE_MS;

function isEvidenceOfSend(event: MessageEvent | ReceiptEvent, message: Stored<Message>): boolean {
  if (event.type === 'receipt') return event.messageId === message.id;
  const delayMs = Math.abs(event.occurredAt.getTime() - message.sentAt.getTime());
  return event.content.text === message.text && message.attachments.length <= 1 && delayMs < MAX_ECHO_DELAY_MS;
}

/**
 * Finds the stored message that an echo or a receipt concerns. If the event proves that a send with an unknown outcome
 * succeeded, that message becomes `sent`, so that nobody retries it.
 */
export async function matchOutgoingMessage(
  conversationRef: DocumentRef<Conversation>,
  event: MessageEvent | ReceiptEvent,
): Promise<Stored<Message> | null> {
  const { externalId } = event;
  const knownMessage = await findMessageByExternalId(conversationRef, externalId);
  if (knownMessage) return knownMessage;

  const unconfirmed = getCollection(conversationRef, MESSAGES).where('failureCode', '==', 'outcome_unknown');
  const candidates = await readQuery(unconfirmed.orderBy('sentAt', 'desc').limit(CANDIDATE_COUNT));
  const candidate = candidates.find((message) => isEvidenceOfSend(event, message));
  if (!candidate) return null;
  return conversationRef.firestore.runTransaction(async (transaction) => {
    const message = await readDocument(candidate.ref, transaction);
    if (message?.failureCode !== 'outcome_unknown') return message;
    const externalIds = [...(message.externalIds ?? []), externalId];
    const changes = { deliveryState: 'sent', failureCode: null, externalId, externalIds } satisfies Partial<Message>;
    transaction.update(message.ref, changes);
    return { ...message, ...changes };
  });
}
