import type { Conversation, WithId } from '@tafaddal/domain';
import type { ComponentType, ReactNode } from 'react';
import { QueryList } from '@/components/ui/query-list';
import { useConversationSelection } from '@/features/conversations/hooks/conversation-selection.hook';
import type { PagedResult } from '@/infrastructure/firestore/live-query.hook';
import type { ConversationRowProps } from './conversation-row';

interface ConversationListProps {
  query: PagedResult<WithId<Conversation>>;
  RowComponent: ComponentType<ConversationRowProps>;
  emptyState: ReactNode;
}

export function ConversationList({ query, RowComponent, emptyState }: ConversationListProps): ReactNode {
  const { selectedId, openConversation } = useConversationSelection();
  return (
    <QueryList
      testID="conversation-list"
      query={query}
      keyExtractor={(conversation) => conversation.id}
      renderItem={({ item }) => (
        <RowComponent conversation={item} isSelected={item.id === selectedId} onOpen={openConversation} />
      )}
      onEndReached={query.loadMore}
      isLoadingMore={query.isLoadingMore}
      emptyState={emptyState}
    />
  );
}
