import { useEffect } from 'react';
import { useUnreadConversations } from '@/features/conversations/hooks/conversation.hook';
import { showUnreadCount } from '../services/document-title';

export function UnreadTitle(): null {
  const { data: conversations, hasMore } = useUnreadConversations();
  const count = conversations?.length ?? 0;
  useEffect(() => {
    showUnreadCount(count, hasMore);
    return () => showUnreadCount(0);
  }, [count, hasMore]);
  return null;
}
