import type { ReactNode } from 'react';
import { CountBadge } from '@/components/ui/count-badge';
import { useUnreadConversations } from '../hooks/conversation.hook';

export function UnreadCount(): ReactNode {
  const { data: conversations = [], hasMore } = useUnreadConversations();
  return <CountBadge count={conversations.length} isLowerBound={hasMore} />;
}
