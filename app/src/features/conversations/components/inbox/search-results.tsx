import { useNavigation } from '@react-navigation/native';
import { createSpellingTokenSets, matchesCustomerQuery, type CustomerMatch } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList } from '@/components/ui/query-list';
import { useDistinguishingChannelName } from '@/features/conversations/hooks/channel-name.hook';
import { useConversationSelection } from '@/features/conversations/hooks/conversation-selection.hook';
import { useConversation, useInbox } from '@/features/conversations/hooks/conversation.hook';
import { DEFAULT_INBOX_FILTER } from '@/features/conversations/services/conversations.service';
import { CustomerRow } from '@/features/customers/components/customer-row';
import { useCustomerSearch } from '@/features/customers/hooks/customer-search.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsOnline } from '@/infrastructure/network/online.hook';
import { ConversationList } from './conversation-list';
import { ConversationRow } from './conversation-row';

interface SearchResult {
  customer: CustomerMatch;
  conversationId?: string;
}

function toSearchResults(customer: CustomerMatch): SearchResult[] {
  const { conversationIds } = customer;
  return conversationIds.length > 0
    ? conversationIds.map((conversationId) => ({ customer, conversationId }))
    : [{ customer }];
}

function ConversationResult({ customer, conversationId }: Required<SearchResult>): ReactNode {
  const { data: conversation } = useConversation(conversationId);
  const { selectedId, openConversation } = useConversationSelection();
  const channelName = useDistinguishingChannelName(conversation?.channelId ?? '');
  const openResult = (): void => openConversation(conversationId);
  if (!conversation) return <CustomerRow customer={customer} onPress={openResult} />;
  return (
    <ConversationRow
      conversation={conversation}
      isSelected={conversationId === selectedId}
      channelName={channelName}
      onPress={openResult}
    />
  );
}

function CachedResults({ searchText }: { searchText: string }): ReactNode {
  const { t } = useTranslation(['conversations', 'common']);
  const inbox = useInbox(DEFAULT_INBOX_FILTER);
  const data = inbox.data?.filter(({ customerName: name, customerPhone: phone }) =>
    matchesCustomerQuery({ name, phone }, searchText, createSpellingTokenSets(searchText)),
  );
  return (
    <ConversationList
      query={{ ...inbox, data, isLoadingMore: false }}
      RowComponent={ConversationRow}
      emptyState={
        <EmptyState
          icon="search"
          tone="neutral"
          title={t('common:states.noResults')}
          message={t('inbox.offlineNoMatchHint')}
        />
      }
    />
  );
}

function ServerResults({ searchText }: { searchText: string }): ReactNode {
  const { t } = useTranslation(['conversations', 'customers']);
  const navigation = useNavigation();
  const search = useCustomerSearch(searchText);
  return (
    <QueryList
      query={{ ...search, data: search.data?.flatMap(toSearchResults) }}
      keyExtractor={({ customer, conversationId }) => conversationId ?? customer.id}
      renderItem={({ item: { customer, conversationId } }) =>
        conversationId ? (
          <ConversationResult customer={customer} conversationId={conversationId} />
        ) : (
          <CustomerRow
            customer={customer}
            onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
          />
        )
      }
      emptyState={
        <EmptyState
          icon="search"
          tone="neutral"
          title={t('customers:directory.noMatch.title')}
          message={t('inbox.noMatchHint')}
        />
      }
    />
  );
}

export function SearchResults({ searchText }: { searchText: string }): ReactNode {
  return useIsOnline() ? <ServerResults searchText={searchText} /> : <CachedResults searchText={searchText} />;
}
