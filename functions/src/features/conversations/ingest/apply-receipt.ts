import { canApplyReceipt, type Conversation, type DeliveryState, type Message } from '@tafaddal/domain';
import type { ReceiptEvent, WatermarkEvent } from '@server/infrastructure/channels/inbound-event';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { MESSAGES } from '@server/infrastructure/firestore/collections';
import { readDocument, readDocuments, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection, type DocumentRef } from '@server/infrastructure/firestore/references';
import { applyDeliveryFailure } from '../outbox/apply-delivery-failure';
import { runConversationTransaction } from '../run-conversation-transaction';
import { clearLastMessageFailure } from './clear-last-message-failure';

const WATERMARK_MESSAGE_COUNT = 100;

function advanceMessages(
  conversationRef: DocumentRef<Conversation>,
  matches: Stored<Message>[],
  deliveryState: DeliveryState,
): Promise<void> {
  const refs = matches.map(({ ref }) => ref);
  return conversationRef.firestore.runTransaction(async (transaction) => {
    const messages = (await readDocuments(refs, transaction))
      .filter((message) => message !== null)
      .filter((message) => canApplyReceipt(message.deliveryState, deliveryState));
    await clearLastMessageFailure(transaction, conversationRef, messages);
    for (const { ref } of messages) transaction.update(ref, { deliveryState, failureCode: null });
  });
}

export async function applyReceipt(
  dependencies: Dependencies,
  conversationRef: DocumentRef<Conversation>,
  match: Stored<Message>,
  event: ReceiptEvent,
): Promise<void> {
  const { deliveryState, failureCode = 'rejected' } = event;
  if (match.sender === 'customer' || !canApplyReceipt(match.deliveryState, deliveryState)) return;
  if (deliveryState === 'failed') {
    await runConversationTransaction(dependencies, conversationRef, async (context, conversation) => {
      const message = await readDocument(match.ref, context.transaction);
      if (message?.externalId !== match.externalId || !canApplyReceipt(message.deliveryState, deliveryState)) return;
      applyDeliveryFailure({ ...dependencies, ...context }, conversation, message, failureCode);
    });
  } else if (match.externalId === event.externalId) {
    // Any part can fail a message, but only its last part shows that all of it arrived.
    await advanceMessages(conversationRef, [match], deliveryState);
  }
}

export async function applyWatermark(
  conversationRef: DocumentRef<Conversation>,
  { deliveryState, occurredAt }: WatermarkEvent,
): Promise<void> {
  const matches = await readQuery(
    getCollection(conversationRef, MESSAGES)
      .where('sender', 'in', ['assistant', 'employee'])
      .where('deliveryState', 'in', deliveryState === 'seen' ? ['sent', 'delivered'] : ['sent'])
      .where('sentAt', '<=', occurredAt)
      .orderBy('sentAt', 'desc')
      .limit(WATERMARK_MESSAGE_COUNT),
  );
  if (matches.length > 0) await advanceMessages(conversationRef, matches, deliveryState);
}
