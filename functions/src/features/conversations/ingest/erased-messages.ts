import { DAY_MS, type Message, type Project } from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { MessageEvent } from '@server/infrastructure/channels/inbound-event';
import { readDocuments, type Stored } from '@server/infrastructure/firestore/read';
import { defineCollection, getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { createHashedId } from '@server/infrastructure/hash';

/** How long Meta may repeat a webhook. */
const REDELIVERY_PERIOD_MS = 7 * DAY_MS;

/** Keeps a repeated webhook from restoring an erased message. An id is the hash of the provider's message id. */
const ERASED_MESSAGES = defineCollection<{ expiresAt: Date }>('erasedMessages');

function getErasedMessageRef(projectRef: DocumentRef<Project>, externalId: string): DocumentRef<{ expiresAt: Date }> {
  return getDocumentRef(projectRef, ERASED_MESSAGES, createHashedId('erased', externalId));
}

export async function recordErasedMessage(
  projectRef: DocumentRef<Project>,
  { externalIds = [], sentAt }: Message,
  now: Date,
): Promise<void> {
  const expiresAt = addMilliseconds(sentAt, REDELIVERY_PERIOD_MS);
  if (expiresAt < now) return;
  await Promise.all(
    externalIds
      .filter((externalId) => externalId !== null)
      .map((externalId) => getErasedMessageRef(projectRef, externalId).set({ expiresAt })),
  );
}

/** Reads nothing for an event that is newer than the project's last erasure. */
export async function omitErasedMessages(
  { ref, lastErasureAt }: Stored<Project>,
  events: MessageEvent[],
): Promise<MessageEvent[]> {
  const olderEvents = events.filter(({ occurredAt }) => lastErasureAt && occurredAt <= lastErasureAt);
  const records = await readDocuments(olderEvents.map(({ externalId }) => getErasedMessageRef(ref, externalId)));
  return events.filter((event) => !records[olderEvents.indexOf(event)]);
}
