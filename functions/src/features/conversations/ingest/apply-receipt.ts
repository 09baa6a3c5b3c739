import { canApplyReceipt, type Conversation, type DeliveryState, type Message } from '@tafaddal/domain';
import { FieldValue, type Query } from 'firebase-admin/firestore';
import type { ReceiptEvent, WatermarkEvent } from '@server/infrastructure/channels/inbound-event';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { MESSAGES } from '@server/infrastructure/firestore/collections';
import { readDocument, readDocuments, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection, type DocumentRef } from '@server/infrastructure/firestore/references';
import { runExclusively } from '@server/infrastructure/run-exclusively';
import { applyDeliveryFailure } from '../outbox/apply-delivery-failure';
import { runConversationTransaction } from '../run-conversation-transaction';
import { revertDeliveryFailure } from './revert-delivery-failure';

const WATERMARK_MESSAGE_COUNT = 100;

function hasFailedEarlierPart({ failedExternalIds = [], externalId }: Message): boolean {
  return failedExternalIds.some((failedId) => failedId !== externalId);
}

export function canAdvanceMessage(message: Message, deliveryState: DeliveryState): boolean {
  return canApplyReceipt(message.deliveryState, deliveryState) && !hasFailedEarlierPart(message);
}

async function advanceMessages(
  { db, clock }: Dependencies,
  conversationRef: DocumentRef<Conversation>,
  matches: Stored<Message>[],
  deliveryState: DeliveryState,
): Promise<void> {
  if (matches.length === 0) return;
  const refs = matches.map(({ ref }) => ref);
  await runExclusively(conversationRef.path, () =>
    db.runTransaction(async (transaction) => {
      const messages = (await readDocuments(refs, transaction))
        .filter((message) => message !== null)
        .filter((message) => canAdvanceMessage(message, deliveryState));
      await revertDeliveryFailure({ transaction, now: clock.now() }, conversationRef, messages);
      for (const { ref } of messages) transaction.update(ref, { deliveryState, failureCode: null });
    }),
  );
}

/** The newest replies that have not reached `deliveryState`. */
export function getRepliesBehindQuery(
  conversationRef: DocumentRef<Conversation>,
  deliveryState: WatermarkEvent['deliveryState'],
): Query<Message, Message> {
  return getCollection(conversationRef, MESSAGES)
    .where('sender', 'in', ['assistant', 'employee'])
    .where('deliveryState', 'in', deliveryState === 'seen' ? ['sent', 'delivered'] : ['sent'])
    .orderBy('sentAt', 'desc')
    .limit(WATERMARK_MESSAGE_COUNT);
}

function readRepliesBehind(
  conversationRef: DocumentRef<Conversation>,
  deliveryState: WatermarkEvent['deliveryState'],
  sentUntil: Date,
): Promise<Stored<Message>[]> {
  return readQuery(getRepliesBehindQuery(conversationRef, deliveryState).where('sentAt', '<=', sentUntil));
}

async function applyFailureReceipt(
  dependencies: Dependencies,
  conversationRef: DocumentRef<Conversation>,
  { ref }: Stored<Message>,
  { externalId, failureCode = 'rejected' }: ReceiptEvent,
): Promise<void> {
  await runConversationTransaction(dependencies, conversationRef, async (context, conversation) => {
    const message = await readDocument(ref, context.transaction);
    if (!message?.externalIds?.includes(externalId)) return;
    const { deliveryState } = message;
    // `deliveryState` follows the receipts of the last part, so it does not contradict another part's failure.
    if (externalId === message.externalId && deliveryState !== 'failed' && !canApplyReceipt(deliveryState, 'failed')) {
      return;
    }
    context.transaction.update(ref, { failedExternalIds: FieldValue.arrayUnion(externalId) });
    if (deliveryState === 'failed' || deliveryState === 'queued') return;
    applyDeliveryFailure({ ...dependencies, ...context }, conversation, message, failureCode);
  });
}

export async function applyReceipt(
  dependencies: Dependencies,
  conversationRef: DocumentRef<Conversation>,
  match: Stored<Message>,
  event: ReceiptEvent,
): Promise<void> {
  const { deliveryState } = event;
  if (deliveryState === 'failed') return applyFailureReceipt(dependencies, conversationRef, match, event);
  if (!canApplyReceipt(match.deliveryState, deliveryState)) return;
  // Instagram reports only the newest message that the customer has seen.
  const earlierReplies =
    deliveryState === 'seen' ? await readRepliesBehind(conversationRef, deliveryState, match.sentAt) : [];
  const matches = earlierReplies.filter(({ id }) => id !== match.id);
  // Any part can fail a message, but only its last part shows that all of it arrived.
  if (match.sender !== 'customer' && match.externalId === event.externalId) matches.push(match);
  await advanceMessages(dependencies, conversationRef, matches, deliveryState);
}

export async function applyWatermark(
  dependencies: Dependencies,
  conversationRef: DocumentRef<Conversation>,
  { deliveryState, occurredAt }: WatermarkEvent,
): Promise<void> {
  const matches = await readRepliesBehind(conversationRef, deliveryState, occurredAt);
  await advanceMessages(dependencies, conversationRef, matches, deliveryState);
}
