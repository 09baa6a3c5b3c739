import type { ReactNode } from 'react';
import { CountBadge } from '@/components/ui/count-badge';
import { useWaitingConversations } from '../hooks/conversation.hook';

/** Counts the loaded pages of the Waiting list, whose listener it shares. */
export function WaitingCount(): ReactNode {
  const { data: conversations = [], hasMore } = useWaitingConversations();
  return <CountBadge count={conversations.length} isLowerBound={hasMore} tone="danger" />;
}
