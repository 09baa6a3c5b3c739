import type { Conversation, WithId } from '@tafaddal/domain';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { QueuedSend } from '../services/send-queue';
import { discardSend, useSendQueueStore } from '../services/send-queue.store';

/** The conversation's queued replies or notes. It removes those among `storedItems` from the queue. */
export function usePendingSends(
  { id, projectId }: WithId<Conversation>,
  kind: 'replies' | 'notes',
  storedItems: { id: string }[] | undefined,
): QueuedSend[] {
  const isMatch = (send: QueuedSend): boolean =>
    send.projectId === projectId && send.conversationId === id && (send.isNote ? 'notes' : 'replies') === kind;
  const sends = useSendQueueStore(useShallow((state) => state.sends.filter(isMatch)));

  useEffect(() => {
    // A stored item needs no further attempt, even if the response to its call was lost.
    for (const { messageId } of sends) {
      if (storedItems?.some((item) => item.id === messageId)) discardSend(messageId);
    }
  }, [storedItems, sends]);
  return sends;
}
