import type { Conversation, WithId } from '@tafaddal/domain';
import { useMemo } from 'react';
import { usePagedLiveQuery, type PagedResult } from '@/infrastructure/firestore/live-query.hook';
import { useMember, useProject, useProjectScope } from '@/infrastructure/session/session.hook';
import { getMessagesQuery } from '../services/conversations.service';
import { buildThreadRows, type ThreadRow } from '../services/thread-rows';
import { buildTimeline } from '../services/timeline';
import { useActivities } from './activities.hook';
import { usePendingSends } from './pending-sends.hook';

export function useTimeline(conversation: WithId<Conversation>): PagedResult<ThreadRow> {
  const { id, handoverReason, waitingSince } = conversation;
  const userId = useMember().id;
  const { timezone } = useProject();
  const { data: messages, ...query } = usePagedLiveQuery(getMessagesQuery(useProjectScope(), id));
  const sends = usePendingSends(conversation, 'replies', messages);
  const activities = useActivities(conversation, query.hasMore ? (messages?.at(-1)?.sentAt.getTime() ?? 0) : 0);

  const rows = useMemo(() => {
    // Queued sends show even when the conversation's history is not cached.
    if (!messages && sends.length === 0 && !activities.some(({ send }) => send)) return undefined;
    const entries = buildTimeline({
      conversation: { handoverReason, waitingSince },
      messages: messages ?? [],
      sends,
      userId,
    });
    return buildThreadRows(entries, activities, timezone);
  }, [handoverReason, waitingSince, messages, sends, activities, userId, timezone]);

  return { ...query, data: rows };
}
