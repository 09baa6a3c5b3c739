import { CHANNEL_CAPABILITIES, createCustomerMessageEvent, hasProvider, OperationError } from '@tafaddal/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { prepareCustomerUpsert } from '@server/features/customers/upsert-customer';
import type { MessageEvent } from '@server/infrastructure/channels/inbound-event';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { getParentProjectRef, MESSAGES } from '@server/infrastructure/firestore/collections';
import { hasGrpcStatus } from '@server/infrastructure/firestore/grpc-status';
import { readDocument, readDocuments } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { getChannelRef } from '@server/shared/channel-routes';
import { getConversationRef } from '../conversation-ref';
import { createConversation } from '../create-conversation';
import { requestAssistantReply } from '../request-assistant-reply';
import { FETCH_CUSTOMER_NAME } from '../tasks';
import { appendInboundMessage, getInboundMessageId } from './append-inbound-message';
import { omitErasedMessages } from './erased-messages';
import { readRemindedAppointments } from './reminder-replies';
import { resolveContact, type SourceChannel } from './resolve-contact';

async function runIngestTransaction(
  { db, clock, settings, aiDisclosure }: Dependencies,
  source: SourceChannel,
  firstEvent: MessageEvent,
  events: MessageEvent[],
  { hasRepeatedEvent }: { hasRepeatedEvent: boolean },
): Promise<void> {
  const channelRef = getChannelRef(db, source);
  const eventsById = new Map(events.map((event) => [getInboundMessageId(event), event]));

  const isFirstEvent = await db.runTransaction(async (transaction) => {
    const [[project, channel], resolvedCustomer] = await Promise.all([
      readDocuments([getParentProjectRef(channelRef), channelRef], transaction),
      resolveContact(db, source, firstEvent, transaction),
    ]);
    if (!project || !channel?.connected) return false;

    const key = {
      channelId: channel.id,
      customerId: resolvedCustomer.customerId,
      customerExternalId: firstEvent.contact.externalId,
    };
    const ref = getConversationRef(project.ref, { ...resolvedCustomer, channelId: channel.id });
    const messageIds = hasRepeatedEvent ? [...eventsById.keys()] : [];
    const messageRefs = messageIds.map((messageId) => getDocumentRef(ref, MESSAGES, messageId));
    const [storedConversation = null, storedMessages = []] = resolvedCustomer.isNew
      ? []
      : await Promise.all([
          resolvedCustomer.conversation ?? readDocument(ref, transaction),
          readDocuments(messageRefs, transaction),
        ]);
    const newEvents = await omitErasedMessages(
      project,
      [...eventsById.values()].filter((_event, index) => !storedMessages[index]),
    );
    // A provider's repeated event may predate an edit, whereas a visitor's browser chooses the id itself.
    const reusedMessage = storedMessages.find(
      (message) => message && message.text !== eventsById.get(message.id)?.content.text,
    );
    if (reusedMessage && !hasProvider(channel.kind)) {
      throw new OperationError('edit_conflict', `messageId=${reusedMessage.id} identifies a message with other text`);
    }
    if (newEvents.length === 0) return channel.firstEventAt === null;

    const context = {
      transaction,
      project,
      settings,
      now: clock.now(),
      heldPhone: resolvedCustomer.heldPhone,
      remindedAppointments: await readRemindedAppointments({ project, transaction }, newEvents),
      customerMessageEvent: createCustomerMessageEvent(project, channel, aiDisclosure.disclosureId),
    };
    const customer = await prepareCustomerUpsert(context, resolvedCustomer, storedConversation);
    customer.writeCustomer();
    let conversation =
      storedConversation ?? createConversation(context, ref, { ...key, channelKind: channel.kind }, customer);
    const { hasProfileLookup } = CHANNEL_CAPABILITIES[channel.kind];
    if (hasProfileLookup && !customer.name && conversation.status === 'closed') {
      enqueueTask(context, FETCH_CUSTOMER_NAME, key);
    }
    const firstSequence = conversation.inboundSequence + 1;
    for (const event of newEvents) conversation = appendInboundMessage(context, conversation, event);
    if (conversation.inboundSequence >= firstSequence && newEvents.some(({ content }) => !content.buttonPayload)) {
      requestAssistantReply(context, conversation, { ...context.customerMessageEvent, firstSequence });
    }
    return channel.firstEventAt === null;
  });
  // Every ingest transaction reads the channel, so concurrent first messages would deadlock if they also wrote it.
  if (isFirstEvent) await channelRef.update({ firstEventAt: clock.now() });
}

/**
 * Stores those of `events` that are new, with their customer and conversation, in one transaction. Repetitions are
 * rare, so the stored messages are read only after the creation of one has failed that transaction.
 */
export async function storeInboundMessages(
  dependencies: Dependencies,
  source: SourceChannel,
  firstEvent: MessageEvent,
  events: MessageEvent[],
): Promise<void> {
  try {
    await runIngestTransaction(dependencies, source, firstEvent, events, { hasRepeatedEvent: false });
  } catch (error) {
    if (!hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) throw error;
    await runIngestTransaction(dependencies, source, firstEvent, events, { hasRepeatedEvent: true });
  }
}
