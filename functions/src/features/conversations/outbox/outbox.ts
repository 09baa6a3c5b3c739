import type { AssistantAuthorization, Conversation } from '@tafaddal/domain';
import type { InboundEvent } from '@server/infrastructure/channels/inbound-event';
import { getParentProjectRef } from '@server/infrastructure/firestore/collections';
import { defineCollection, getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';

export interface OutboxEntry {
  messageId: string;
  aiRequestId?: string;
  /** Once this message is sent, the customer's messages up to this `inboundSequence` are marked as read. */
  readSequence?: number;
  /** Null for an employee's message. */
  authorization: AssistantAuthorization | null;
}

/** The undelivered messages of one conversation, oldest first. The document is deleted when none is left. */
export interface Outbox {
  channelId: string;
  entries: OutboxEntry[];
  /** The attempts started for the first entry. */
  attemptCount?: number;
  /** No worker sends the first entry, or those behind it, before this instant. */
  retryAt?: Date;
  /** Held by the worker that is sending the first entry. */
  lease?: { id: string; expiresAt: Date };
  /** Echoes and receipts that arrived under the lease. They may concern the message in flight, whose id is unknown. */
  deferredEvents?: InboundEvent[];
}

export const OUTBOXES = defineCollection<Outbox>('outboxes');

export function getOutboxRef(conversationRef: DocumentRef<Conversation>): DocumentRef<Outbox> {
  return getDocumentRef(getParentProjectRef(conversationRef), OUTBOXES, conversationRef.id);
}
