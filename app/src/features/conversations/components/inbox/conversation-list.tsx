import type { Conversation, WithId } from '@tafaddal/domain';
import { useCallback, type ComponentType, type ReactNode } from 'react';
import { QueryList } from '@/components/ui/query-list';
import type { BulkSelection } from '@/features/conversations/hooks/bulk-selection.hook';
import { useConversationSelection } from '@/features/conversations/hooks/conversation-selection.hook';
import type { PagedResult } from '@/infrastructure/firestore/live-query.hook';
import { findDistinguishingName } from '@/infrastructure/i18n/channel-label.hook';
import { useChannels } from '@/infrastructure/session/directory.hook';
import { BulkCloseBar } from './bulk-close-bar';
import type { ConversationRowProps } from './conversation-row-frame';

interface ConversationListProps {
  query: PagedResult<WithId<Conversation>>;
  RowComponent: ComponentType<ConversationRowProps>;
  emptyState: ReactNode;
  bulkSelection?: BulkSelection;
}

export function ConversationList({ query, RowComponent, emptyState, bulkSelection }: ConversationListProps): ReactNode {
  const { selectedId, openConversation } = useConversationSelection();
  const { data: channels = [] } = useChannels();
  const openRow = useCallback(({ id }: WithId<Conversation>) => openConversation(id), [openConversation]);
  const checkedRows = bulkSelection?.sequencesById;
  return (
    <>
      <QueryList
        testID="conversation-list"
        query={query}
        keyExtractor={(conversation) => conversation.id}
        renderItem={({ item }) => (
          <RowComponent
            conversation={item}
            channelName={findDistinguishingName(channels, item.channelId)}
            isCheckbox={Boolean(checkedRows)}
            isSelected={checkedRows?.has(item.id) ?? item.id === selectedId}
            onPress={checkedRows ? bulkSelection.toggleRow : openRow}
            onLongPress={bulkSelection?.toggleRow}
          />
        )}
        onEndReached={query.loadMore}
        isLoadingMore={query.isLoadingMore}
        emptyState={emptyState}
      />
      {checkedRows && <BulkCloseBar rows={query.data ?? []} selection={bulkSelection} />}
    </>
  );
}
