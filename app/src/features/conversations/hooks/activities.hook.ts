import type { Conversation, WithId } from '@tafaddal/domain';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { usePagedLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useMember, useProjectScope } from '@/infrastructure/session/session.hook';
import { getActivitiesQuery } from '../services/conversations.service';
import type { ActivityItem } from '../services/thread-rows';
import { usePendingSends } from './pending-sends.hook';

/** The notes and events from `sinceMs` on, and the member's queued notes. */
export function useActivities(conversation: WithId<Conversation>, sinceMs: number): ActivityItem[] {
  const actorUserId = useMember().id;
  const {
    data: activities,
    hasMore,
    loadMore,
  } = usePagedLiveQuery(getActivitiesQuery(useProjectScope(), conversation.id));
  const sends = usePendingSends(conversation, 'notes', activities);

  const oldestMs = hasMore ? (activities?.at(-1)?.createdAt.getTime() ?? 0) : 0;
  const loadNextPage = useEffectEvent(() => loadMore());
  useEffect(() => {
    if (oldestMs > sinceMs) loadNextPage();
  }, [oldestMs, sinceMs]);

  return useMemo(
    () => [
      ...(activities ?? []).filter(({ createdAt }) => +createdAt >= sinceMs).map((activity) => ({ activity })),
      ...sends
        .filter(({ messageId }) => !activities?.some(({ id }) => id === messageId))
        .map((send): ActivityItem => ({
          send,
          activity: {
            id: send.messageId,
            type: 'note',
            actorUserId,
            text: send.text,
            createdAt: new Date(send.queuedAtMs),
          },
        })),
    ],
    [activities, sends, sinceMs, actorUserId],
  );
}
