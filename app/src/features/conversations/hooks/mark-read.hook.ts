import { useIsFocused } from '@react-navigation/native';
import type { Conversation, WithId } from '@tafaddal/domain';
import { useEffect } from 'react';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useIsAppFocused } from '@/infrastructure/network/app-focus.hook';
import { useIsOnline } from '@/infrastructure/network/online.hook';

/** Marks the messages up to `lastSeenSequence` as read while the conversation is on screen and the app is in the foreground. */
export function useMarkRead(
  { id, unreadCount, inboundSequence }: WithId<Conversation>,
  lastSeenSequence: number,
): void {
  const { mutate: markRead } = useOperation('markConversationRead');
  const isScreenFocused = useIsFocused();
  const isAppFocused = useIsAppFocused();
  const isOnline = useIsOnline();
  const hasSeenUnread = unreadCount > Math.max(0, inboundSequence - lastSeenSequence);
  const shouldMarkRead = hasSeenUnread && isScreenFocused && isAppFocused && isOnline;
  useEffect(() => {
    if (shouldMarkRead) markRead({ conversationId: id, lastSeenSequence });
  }, [shouldMarkRead, id, lastSeenSequence, markRead]);
}
