import type { Conversation, WithId } from '@tafaddal/domain';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { usePagedLiveQuery, type PagedResult } from '@/infrastructure/firestore/live-query.hook';
import { useMember, useProject, useProjectScope } from '@/infrastructure/session/session.hook';
import { getMessagesQuery } from '../services/conversations.service';
import { discardSend, useSendQueueStore } from '../services/send-queue.store';
import { buildTimeline, type TimelineEntry } from '../services/timeline';

export function useTimeline(conversation: WithId<Conversation>): PagedResult<TimelineEntry> {
  const { id, projectId, handoverReason, waitingSince } = conversation;
  const userId = useMember().id;
  const { timezone } = useProject();
  const { data: messages, ...query } = usePagedLiveQuery(getMessagesQuery(useProjectScope(), id));
  const sends = useSendQueueStore(
    useShallow((state) => state.sends.filter((send) => send.projectId === projectId && send.conversationId === id)),
  );

  useEffect(() => {
    // A stored message needs no further attempt, even if the response to its call was lost.
    for (const { messageId } of sends) {
      if (messages?.some((message) => message.id === messageId)) discardSend(messageId);
    }
  }, [messages, sends]);

  const entries = useMemo(() => {
    // Queued sends show even when the conversation's history is not cached.
    if (!messages && sends.length === 0) return undefined;
    return buildTimeline({
      conversation: { handoverReason, waitingSince },
      messages: messages ?? [],
      sends,
      userId,
      timezone,
    });
  }, [handoverReason, waitingSince, messages, sends, userId, timezone]);

  return { ...query, data: entries };
}
