import { MINUTE_MS } from '@tafaddal/domain';
import { getIdentityRef, toIdentityHolder } from '@server/features/customers/identities';
import type { InboundEvent } from '@server/infrastructure/channels/inbound-event';
import type { Dependencies } from '@server/infrastructure/dependencies';
import { CONVERSATIONS, PROJECTS } from '@server/infrastructure/firestore/collections';
import { createDocumentOnce } from '@server/infrastructure/firestore/create-once';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { getConversationRef } from '../conversation-ref';
import { deferEventDuringSend } from '../outbox/defer-event';
import { REPLAY_INBOUND_EVENTS } from '../tasks';
import { applyAddressedReceipt } from './apply-addressed-receipt';
import { applyAmendment } from './apply-amendment';
import { applyContactChange } from './apply-contact-change';
import { applyReceipt, applyWatermark } from './apply-receipt';
import { batchInboundMessage } from './batch-inbound-message';
import { followsCustomerMessage } from './find-message';
import { matchOutgoingMessage } from './match-outgoing-message';
import { resolveContact, type SourceChannel } from './resolve-contact';

const REORDERING_DELAY_MS = MINUTE_MS;

/** Idempotent. An event that arrives before the message it concerns is replayed once, with `isReplay`. */
export async function ingestInboundEvent(
  dependencies: Dependencies,
  source: SourceChannel,
  event: InboundEvent,
  { isReplay = false } = {},
): Promise<void> {
  if (event.type === 'message') return batchInboundMessage(dependencies, source, event);
  if (event.type === 'contact_change') return applyContactChange(dependencies, source, event);

  const { db, clock } = dependencies;
  const { projectId, channelId, kind } = source;
  const projectRef = getDocumentRef(db, PROJECTS, projectId);
  // Receipts are most of the webhooks.
  if (event.type === 'receipt' && event.conversationId) {
    const addressedRef = getDocumentRef(projectRef, CONVERSATIONS, event.conversationId);
    if (await applyAddressedReceipt(addressedRef, event, { canDefer: !isReplay })) return;
  }
  const identityRef = getIdentityRef(projectRef, kind, event.contact.externalId);
  const identity = await readDocument(identityRef);
  const holder = toIdentityHolder(identity ?? (await resolveContact(db, source, event)));
  const conversationRef = getConversationRef(projectRef, { channelId, ...holder });
  if (!isReplay && (await deferEventDuringSend(conversationRef, event))) return;

  switch (event.type) {
    case 'echo':
    case 'receipt': {
      const match = await matchOutgoingMessage(dependencies, conversationRef, event, kind);
      if (event.type === 'receipt' && match) {
        // The receipt of a message to a number has the recipient's id, and their reply may have only that.
        if (!identity) await createDocumentOnce(identityRef, { ...holder, matchedChannelId: channelId });
        await applyReceipt(dependencies, conversationRef, match, event);
      }
      if (event.type === 'echo' && !match) {
        const isAutomatic = await followsCustomerMessage(conversationRef, event.occurredAt);
        await batchInboundMessage(dependencies, source, { ...event, isAutomatic });
      }
      return;
    }
    case 'watermark':
      return applyWatermark(dependencies, conversationRef, event);
    case 'edit':
    case 'deletion':
    case 'reaction':
      if ((await applyAmendment(dependencies, conversationRef, event)) || isReplay) return;
      return db.runTransaction(async (transaction) => {
        const context = { transaction, project: { ref: projectRef }, now: clock.now() };
        enqueueTask(context, REPLAY_INBOUND_EVENTS, { channelId, events: [event] }, { delayMs: REORDERING_DELAY_MS });
      });
  }
}
