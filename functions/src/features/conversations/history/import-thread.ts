import { createMessage, type Channel, type Conversation } from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { min } from 'date-fns/min';
import { startOfSecond } from 'date-fns/startOfSecond';
import type { Transaction } from 'firebase-admin/firestore';
import { createInboundAttachments } from '@server/features/attachments/message-attachments';
import { readErasureTime } from '@server/features/customers/erased-identities';
import { prepareCustomerUpsert } from '@server/features/customers/upsert-customer';
import type { HistoryThread, MessageEvent } from '@server/infrastructure/channels/inbound-event';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { CUSTOMERS, getParentProjectRef, MESSAGES } from '@server/infrastructure/firestore/collections';
import { readDocument, readDocuments, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import type { Settings } from '@server/infrastructure/settings';
import { getChannelRef } from '@server/shared/channel-routes';
import { getConversationRef } from '../conversation-ref';
import { createConversation } from '../create-conversation';
import { getInboundMessageId } from '../ingest/append-inbound-message';
import { findMessageByExternalId } from '../ingest/find-message';
import { resolveContact, type SourceChannel } from '../ingest/resolve-contact';
import { getLastMessageFields } from '../last-message-fields';

/** Keeps an event that supplies the content of a stored placeholder. */
async function omitStoredEvents(
  transaction: Transaction,
  channel: Channel,
  { ref }: Stored<Conversation>,
  events: MessageEvent[],
): Promise<MessageEvent[]> {
  const refs = events.map((event) => getDocumentRef(ref, MESSAGES, getInboundMessageId(event)));
  const storedMessages = await readDocuments(refs, transaction);
  const isStored = await Promise.all(
    events.map(async (event, index) => {
      const storedMessage = storedMessages[index];
      if (storedMessage) return storedMessage.contentType !== 'unsupported' || !event.content.media;
      // A reply that was sent from here, before a reconnection, has an id of its own.
      return (
        event.type === 'echo' &&
        event.occurredAt >= startOfSecond(channel.createdAt) &&
        findMessageByExternalId(ref, event)
      );
    }),
  );
  return events.filter((_event, index) => !isStored[index]);
}

function writeMessages(
  context: ProjectTransaction & { settings: Settings },
  conversation: Stored<Conversation>,
  events: MessageEvent[],
): void {
  const { id: conversationId, channelId, ref } = conversation;
  // The sort is stable, so the offset keeps the order of messages that have the same whole-second timestamp.
  const sortedEvents = events.toSorted((first, second) => first.occurredAt.getTime() - second.occurredAt.getTime());
  for (const [index, event] of sortedEvents.entries()) {
    const { externalId, occurredAt } = event;
    const { media = [], ...content } = event.content;
    const messageId = getInboundMessageId(event);
    const message = createMessage({
      ...content,
      ...(event.type === 'message'
        ? { sender: 'customer', deliveryState: 'delivered' }
        : { sender: 'employee', deliveryState: 'sent' }),
      conversationId,
      sentAt: addMilliseconds(occurredAt, index),
      externalId,
      externalIds: [externalId],
      attachments: createInboundAttachments(context, { channelId, conversationId, messageId }, media),
    });
    context.transaction.set(getDocumentRef(ref, MESSAGES, messageId), message);
    if (event === sortedEvents.at(-1) && occurredAt >= startOfSecond(conversation.lastMessageAt)) {
      context.transaction.update(ref, getLastMessageFields(messageId, message));
    }
  }
}

/**
 * Idempotent. It applies no conversation event, so a new conversation is `closed` and has no reply window, and no
 * assistant reply, alert or analytics event follows.
 */
export async function importThread(
  { db, clock, settings }: Dependencies,
  source: SourceChannel,
  { contact, messages }: HistoryThread,
): Promise<void> {
  // Outside the transaction, because every chunk writes its progress to the channel.
  const channel = await readDocument(getChannelRef(db, source));
  if (!channel?.connected) return;
  const projectRef = getParentProjectRef(channel.ref);
  await db.runTransaction(async (transaction) => {
    const now = clock.now();
    const [project, resolvedCustomer, erasedAt] = await Promise.all([
      readDocument(projectRef, transaction),
      resolveContact(db, source, { contact, occurredAt: messages[0]?.occurredAt ?? now }, transaction),
      readErasureTime({ settings, projectRef, transaction }, channel.kind, contact),
    ]);
    const events = messages.filter(({ occurredAt }) => !erasedAt || occurredAt > erasedAt);
    if (!project || (erasedAt && events.length === 0)) return;

    const ref = getConversationRef(projectRef, { ...resolvedCustomer, channelId: channel.id });
    const storedConversation = resolvedCustomer.isNew ? null : await readDocument(ref, transaction);
    const newEvents = storedConversation
      ? await omitStoredEvents(transaction, channel, storedConversation, events)
      : events;
    const context = { transaction, project, settings, now };
    const customer = await prepareCustomerUpsert(context, resolvedCustomer, storedConversation);
    const customerRef = getDocumentRef(projectRef, CUSTOMERS, resolvedCustomer.customerId);
    const { firstSeenAt = now } = (await readDocument(customerRef, transaction)) ?? {};
    customer.writeCustomer({ isImported: true });
    if (newEvents.length === 0) return;
    transaction.update(customerRef, { firstSeenAt: min([firstSeenAt, ...newEvents.map((event) => event.occurredAt)]) });
    const participants = {
      channelId: channel.id,
      channelKind: channel.kind,
      customerId: resolvedCustomer.customerId,
      customerExternalId: contact.externalId,
    };
    writeMessages(context, storedConversation ?? createConversation(context, ref, participants, customer), newEvents);
  });
}
