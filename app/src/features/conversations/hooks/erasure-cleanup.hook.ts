import { hasAccess, ID_PATTERN, LIMITS } from '@tafaddal/domain';
import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { callOperation } from '@/infrastructure/api/operation-client';
import { useFirebase } from '@/infrastructure/dependencies';
import type { FirebaseClient } from '@/infrastructure/firebase/firebase-client';
import { getProjectKey } from '@/infrastructure/firestore/query-definition';
import { useMemberships, useOptionalProject } from '@/infrastructure/session/session.hook';
import { createUserStore } from '@/infrastructure/storage/user-storage';
import { removeDrafts, useDraftStore, type DraftTarget } from '../services/drafts.store';
import { removeSends } from '../services/send-queue';
import { useSendQueueStore } from '../services/send-queue.store';

const RETRY_COUNT = 5;

/** By project id, the `lastErasureAt` after which this device last deleted its copies. */
const cleanupTimeStore = createUserStore<Record<string, number>>('erasureCleanupTimes', {});

/** An entry that is on screen is corrected by its listener, or else fetched again. */
function evictCachedData(client: QueryClient, projectId: string): void {
  const queryKey = getProjectKey(projectId);
  client.removeQueries({ queryKey, type: 'inactive' });
  void client.invalidateQueries({ queryKey, predicate: ({ meta }) => !meta?.isPersisted });
}

async function deleteErasedConversations(
  firebase: FirebaseClient,
  client: QueryClient,
  projectId: string,
): Promise<void> {
  const queryKey = [...getProjectKey(projectId), 'conversations'];
  const cachedIds = client.getQueriesData({ queryKey }).map(([key]) => key[queryKey.length]);
  const typedIds = [...useDraftStore.getState().drafts, ...useSendQueueStore.getState().sends]
    .filter((target) => target.projectId === projectId)
    .map(({ conversationId }) => conversationId);
  const uncheckedIds = [...new Set([...cachedIds, ...typedIds])]
    .filter((id) => typeof id === 'string')
    .filter((id) => ID_PATTERN.test(id));

  while (uncheckedIds.length > 0) {
    const input = { projectId, conversationIds: uncheckedIds.splice(0, LIMITS.conversationsPerErasureCheck) };
    const { conversationIds } = await callOperation(firebase, 'findErasedConversations', input);
    const isErased = (target: DraftTarget): boolean =>
      target.projectId === projectId && conversationIds.includes(target.conversationId);
    removeDrafts(isErased);
    removeSends(useSendQueueStore, isErased);
    for (const id of conversationIds) {
      for (const name of ['messages', 'activities']) client.removeQueries({ queryKey: [...queryKey, id, name] });
    }
  }
}

/** After a customer's erasure in the open project, deletes this device's cached data, drafts and unsent replies. */
export function useErasureCleanup(): void {
  const firebase = useFirebase();
  const client = useQueryClient();
  const { id: projectId, lastErasureAt } = useOptionalProject() ?? {};
  const erasureTime = lastErasureAt?.getTime();
  const hasInbox = useMemberships().some((member) => member.projectId === projectId && hasAccess(member, 'inbox'));
  const { mutate: deleteCopies } = useMutation({
    networkMode: 'online',
    retry: RETRY_COUNT,
    async mutationFn(erasure: { projectId: string; time: number }) {
      evictCachedData(client, erasure.projectId);
      if (hasInbox) await deleteErasedConversations(firebase, client, erasure.projectId);
      // The erased conversation's screen has closed by now, which left its entries inactive.
      evictCachedData(client, erasure.projectId);
      cleanupTimeStore.setState({ [erasure.projectId]: erasure.time });
    },
  });

  useEffect(() => {
    if (projectId && erasureTime && cleanupTimeStore.getState()[projectId] !== erasureTime) {
      deleteCopies({ projectId, time: erasureTime });
    }
  }, [projectId, erasureTime, deleteCopies]);
}
