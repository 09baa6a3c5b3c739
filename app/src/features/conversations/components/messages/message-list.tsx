import type { FlashListRef } from '@shopify/flash-list';
import {
  CHANNEL_CAPABILITIES,
  hasUnseenMessage,
  isReplyWindowOpen,
  type Conversation,
  type WithId,
} from '@tafaddal/domain';
import { memo, useEffect, useId, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLayerStore } from '@/components/ui/layer.store';
import { QueryState } from '@/components/ui/query-state';
import { Spinner } from '@/components/ui/spinner';
import { VirtualList } from '@/components/ui/virtual-list';
import { useChatScroll } from '@/features/conversations/hooks/chat-scroll.hook';
import { useTimeline } from '@/features/conversations/hooks/timeline.hook';
import { advanceSeenSequence, listUnseenMessages } from '@/features/conversations/services/seen-messages';
import type { ThreadRow } from '@/features/conversations/services/thread-rows';
import { useClockValue } from '@/infrastructure/elapsed-time.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useChannel } from '@/infrastructure/session/directory.hook';
import { createLazySheet } from '@/navigation/lazy-component';
import { ActivityEntry } from './activity-entry';
import { MessageEntry } from './message-entry';
import { useStyles } from './message.styles';
import { NewMessageMarker } from './new-message-marker';

const MessageMenu = createLazySheet('MessageMenu');

const CHAT_SCROLLING = { startRenderingFromBottom: true };
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 5, minimumViewTime: 100 };

interface MessageListProps {
  conversation: WithId<Conversation>;
  seenSequence: number;
  onSeen: (sequence: number) => void;
}

export const MessageList = memo(function MessageList({
  conversation,
  seenSequence,
  onSeen,
}: MessageListProps): ReactNode {
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  const timeline = useTimeline(conversation);
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [menuMessageId, setMenuMessageId] = useState<string | null>(null);
  const listId = useId();
  const channel = useChannel(conversation.channelId);
  const isWindowOpen = useClockValue((now) => isReplyWindowOpen(conversation, now, channel));
  const canQuote = isWindowOpen && !conversation.isBlocked && CHANNEL_CAPABILITIES[conversation.channelKind].hasQuotes;
  const getElementId = ({ id }: ThreadRow): string => listId + id;

  const { isFollowing, scrollToEnd, scrollToIndex, listProps } = useChatScroll(listRef);
  const pendingMessageId = timeline.data?.at(-1)?.send?.messageId;
  useEffect(() => {
    if (pendingMessageId) scrollToEnd();
  }, [pendingMessageId, scrollToEnd]);

  const [viewableIds, setViewableIds] = useState<string[]>([]);
  const isCovered = useLayerStore(({ layers }) => layers.length > 0);
  const messages = timeline.data?.flatMap((row) => ('message' in row ? row.message : [])) ?? [];
  const visibleIndices = messages.flatMap(({ id }, index) =>
    viewableIds.includes(id) || (isFollowing && index === messages.length - 1) ? [index] : [],
  );
  const { outOfOrderSequences } = conversation;
  const advancedSequence = advanceSeenSequence(
    messages,
    isCovered ? [] : visibleIndices,
    seenSequence,
    outOfOrderSequences,
  );
  const unseenIndex = listUnseenMessages(messages, advancedSequence, outOfOrderSequences)[0]?.index;
  const unseenPosition = visibleIndices.some((index) => index > (unseenIndex ?? 0)) ? 'above' : 'below';
  useEffect(() => onSeen(advancedSequence), [advancedSequence, onSeen]);
  // FlashList compares indices, which stay the same when a new message displaces the oldest one of the page.
  // After a removal its indices may be out of bounds, which throws; it then recomputes by itself.
  const rowCountRef = useRef(0);
  useEffect(() => {
    const rowCount = timeline.data?.length ?? 0;
    if (rowCount >= rowCountRef.current) listRef.current?.recomputeViewableItems();
    rowCountRef.current = rowCount;
  }, [timeline.data]);

  return (
    <QueryState query={timeline}>
      {(entries) => (
        <>
          <VirtualList
            {...listProps}
            ref={listRef}
            role="region"
            aria-label={t('messages.list')}
            // FlashList positions its cells absolutely, in any DOM order. This gives screen readers the visual order.
            aria-owns={entries.map(getElementId).join(' ')}
            tabIndex={0}
            data={entries}
            keyExtractor={(entry) => entry.id}
            getItemType={(entry) => ('message' in entry ? entry.message.contentType : 'activity')}
            renderItem={({ item, index }) => {
              // The day of the oldest loaded message may have begun on an earlier page.
              const layout = {
                startsDay: item.startsDay && (index > 0 || !timeline.hasMore),
                elementId: getElementId(item),
              };
              if ('activity' in item) return <ActivityEntry {...item} {...layout} />;
              return <MessageEntry {...item} {...layout} canQuote={canQuote} onOpenMenu={setMenuMessageId} />;
            }}
            maintainVisibleContentPosition={CHAT_SCROLLING}
            viewabilityConfig={VIEWABILITY_CONFIG}
            onViewableItemsChanged={({ viewableItems }) => setViewableIds(viewableItems.map(({ key }) => key))}
            onStartReached={timeline.loadMore}
            ListHeaderComponent={
              timeline.hasMore ? (
                <View style={styles.olderMessages}>{timeline.isLoadingMore && <Spinner />}</View>
              ) : null
            }
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.list}
          />
          {hasUnseenMessage(conversation, advancedSequence) && (
            <NewMessageMarker
              position={unseenIndex === undefined ? 'unloaded' : unseenPosition}
              isLoading={unseenIndex === undefined && timeline.isLoadingMore}
              onSeek={() =>
                unseenIndex === undefined
                  ? timeline.loadMore()
                  : scrollToIndex(entries.findIndex(({ id }) => id === messages[unseenIndex]?.id))
              }
            />
          )}
          {menuMessageId && (
            <MessageMenu
              messageId={menuMessageId}
              messages={messages}
              quoteTarget={canQuote ? { ...conversation, conversationId: conversation.id } : undefined}
              onClose={() => setMenuMessageId(null)}
            />
          )}
        </>
      )}
    </QueryState>
  );
});
