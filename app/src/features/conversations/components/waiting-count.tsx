import { isIdleInWaiting } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { CountBadge } from '@/components/ui/count-badge';
import { useWaitingConversations } from '../hooks/conversation.hook';

/** Counts the loaded pages of the Waiting list, whose listener it shares. */
export function WaitingCount(): ReactNode {
  const { data: conversations = [], hasMore } = useWaitingConversations();
  const unansweredCount = conversations.filter((conversation) => !isIdleInWaiting(conversation)).length;
  // A page of answered conversations must not hide the badge for a customer who waits behind them.
  const count = hasMore ? Math.max(1, unansweredCount) : unansweredCount;
  return <CountBadge count={count} isLowerBound={hasMore} tone="danger" />;
}
