import { REPLAY_INBOUND_EVENTS } from '@server/features/conversations/tasks';
import { findIdentities, getIdentityRef } from '@server/features/customers/identities';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { readQuery } from '@server/infrastructure/firestore/read';
import { getCollection, type CollectionDefinition } from '@server/infrastructure/firestore/references';
import type { Task } from '@server/infrastructure/tasks/task';
import type { ErasureContext, ErasureRule } from './erasure-rule';

type ReplayPayload = NonNullable<typeof REPLAY_INBOUND_EVENTS.payload>;

function listSenderIdentityIds(
  { projectRef, conversations }: ErasureContext,
  { channelId, events }: ReplayPayload,
): string[] {
  const kind = conversations.find((conversation) => conversation.channelId === channelId)?.channelKind;
  return kind ? events.map(({ contact }) => getIdentityRef(projectRef, kind, contact.externalId).id) : [];
}

/** Deletes the tasks whose payload has the subject's `customerId` or `conversationId`, or their inbound events. */
export function purgeTasks(collection: CollectionDefinition<Pick<Task, 'type' | 'payload'>>): ErasureRule {
  return {
    // A replayed event would create the customer again.
    async findRoots(context, transaction) {
      const identityIds = (await findIdentities(context, transaction)).map(({ id }) => id);
      const replays = getCollection(context.projectRef, collection).where('type', '==', REPLAY_INBOUND_EVENTS.type);
      return (await readQuery(replays, transaction))
        .filter(({ payload }) =>
          listSenderIdentityIds(context, payload as ReplayPayload).some((id) => identityIds.includes(id)),
        )
        .map(({ ref }) => ref);
    },
    purge: ({ projectRef, customerId, conversations }) =>
      processDocuments(getCollection(projectRef, collection), async ({ ref, payload }) => {
        const ids: { customerId?: string; conversationId?: string } = payload;
        if (ids.customerId === customerId || conversations.some(({ id }) => id === ids.conversationId)) {
          await ref.delete();
        }
      }),
  };
}
