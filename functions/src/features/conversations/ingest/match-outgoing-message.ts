import {
  MINUTE_MS,
  removeInvisibleCharacters,
  type ChannelKind,
  type Conversation,
  type Message,
} from '@tafaddal/domain';
import { recordAiDelivery } from '@server/infrastructure/ai/record-delivery';
import type { MessageEvent, ReceiptEvent } from '@server/infrastructure/channels/inbound-event';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { getParentProjectRef, MESSAGES } from '@server/infrastructure/firestore/collections';
import { readDocument, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection, type DocumentRef } from '@server/infrastructure/firestore/references';
import { listPendingParts } from '../outbox/message-parts';
import { findMessageByExternalId } from './find-message';
import { revertDeliveryFailure } from './revert-delivery-failure';

const CANDIDATE_COUNT = 10;
const MAX_ECHO_DELAY_MS = 5 * MINUTE_MS;

/** Whether `event` concerns the first part of `message` that the provider has not confirmed. */
function isEvidenceOfSend(event: MessageEvent | ReceiptEvent, message: Stored<Message>, kind: ChannelKind): boolean {
  if (event.type === 'receipt') return event.messageId === message.id;
  if (Math.abs(event.occurredAt.getTime() - message.sentAt.getTime()) > MAX_ECHO_DELAY_MS) return false;
  const part = listPendingParts(message, kind)[0]?.part;
  const { contentType, text } = event.content;
  const hasText = (sentText = ''): boolean => removeInvisibleCharacters(sentText) === removeInvisibleCharacters(text);
  if (part?.type === 'media') return contentType === part.mediaType && hasText(part.caption);
  return part?.type === 'text' && hasText(part.text);
}

/**
 * Finds the stored message that an echo or a receipt concerns. If the event proves that a send with an unknown outcome
 * succeeded, that part is recorded, so that a retry skips it; after its last part the message becomes `sent`.
 */
export async function matchOutgoingMessage(
  { db, clock }: Dependencies,
  conversationRef: DocumentRef<Conversation>,
  event: MessageEvent | ReceiptEvent,
  kind: ChannelKind,
): Promise<Stored<Message> | null> {
  const { externalId } = event;
  const knownMessage = await findMessageByExternalId(conversationRef, event);
  if (knownMessage) return knownMessage;

  const unconfirmed = getCollection(conversationRef, MESSAGES).where('failureCode', '==', 'outcome_unknown');
  const candidates = await readQuery(unconfirmed.orderBy('sentAt', 'desc').limit(CANDIDATE_COUNT));
  const candidate = candidates.find((message) => isEvidenceOfSend(event, message, kind));
  // A concurrent event may have confirmed the message between the two queries, so that neither found it.
  if (!candidate) return findMessageByExternalId(conversationRef, event);
  return db.runTransaction(async (transaction) => {
    const message = await readDocument(candidate.ref, transaction);
    if (message?.failureCode !== 'outcome_unknown' || message.externalIds?.includes(externalId)) return message;
    const [pendingPart, ...laterParts] = listPendingParts(message, kind);
    if (!pendingPart) return message;
    const externalIds = (message.externalIds ?? []).toSpliced(pendingPart.index, 1, externalId);
    const isComplete = event.type === 'receipt' || laterParts.length === 0;
    const changes: Partial<Message> = isComplete
      ? { deliveryState: 'sent', failureCode: null, externalId, externalIds }
      : { externalIds };
    if (isComplete) {
      await revertDeliveryFailure({ transaction, now: clock.now() }, conversationRef, [message]);
      recordAiDelivery(transaction, getParentProjectRef(conversationRef), message.aiRequestId, 'delivered');
    }
    transaction.update(message.ref, changes);
    return { ...message, ...changes };
  });
}
