import type { FlashListRef } from '@shopify/flash-list';
import type { Conversation, WithId } from '@tafaddal/domain';
import { memo, useEffect, useId, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { QueryState } from '@/components/ui/query-state';
import { Spinner } from '@/components/ui/spinner';
import { VirtualList } from '@/components/ui/virtual-list';
import { useTimeline } from '@/features/conversations/hooks/timeline.hook';
import type { TimelineEntry } from '@/features/conversations/services/timeline';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { createLazySheet } from '@/navigation/lazy-component';
import { MessageEntry } from './message-entry';
import { useStyles } from './message.styles';

const MessageMenu = createLazySheet('MessageMenu');

const CHAT_SCROLLING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

export const MessageList = memo(function MessageList({
  conversation,
}: {
  conversation: WithId<Conversation>;
}): ReactNode {
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  const timeline = useTimeline(conversation);
  const listRef = useRef<FlashListRef<TimelineEntry>>(null);
  const [menuMessageId, setMenuMessageId] = useState<string | null>(null);
  const listId = useId();
  const getElementId = ({ message }: TimelineEntry): string => listId + message.id;

  const pendingMessageId = timeline.data?.at(-1)?.send?.messageId;
  useEffect(() => {
    if (pendingMessageId) listRef.current?.scrollToEnd();
  }, [pendingMessageId]);

  return (
    <QueryState query={timeline}>
      {(entries) => (
        <>
          <VirtualList
            ref={listRef}
            role="region"
            aria-label={t('messages.list')}
            // FlashList positions its cells absolutely, in any DOM order. This gives screen readers the visual order.
            aria-owns={entries.map(getElementId).join(' ')}
            tabIndex={0}
            data={entries}
            keyExtractor={(entry) => entry.message.id}
            getItemType={(entry) => entry.message.contentType}
            renderItem={({ item, index }) => (
              <MessageEntry
                {...item}
                // The day of the oldest loaded message may have begun on an earlier page.
                startsDay={item.startsDay && (index > 0 || !timeline.hasMore)}
                elementId={getElementId(item)}
                onOpenMenu={setMenuMessageId}
              />
            )}
            maintainVisibleContentPosition={CHAT_SCROLLING}
            onStartReached={timeline.loadMore}
            ListHeaderComponent={
              timeline.hasMore ? (
                <View style={styles.olderMessages}>{timeline.isLoadingMore && <Spinner />}</View>
              ) : null
            }
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
          />
          {menuMessageId && (
            <MessageMenu
              messageId={menuMessageId}
              messages={entries.map(({ message }) => message)}
              onClose={() => setMenuMessageId(null)}
            />
          )}
        </>
      )}
    </QueryState>
  );
});
