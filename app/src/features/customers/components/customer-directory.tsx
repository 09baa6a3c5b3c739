import { canReadAllCustomers, createSpellingTokenSets, hasAccess, matchesCustomerQuery } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryList, type QueryListProps } from '@/components/ui/query-list';
import { usePagedLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsOnline } from '@/infrastructure/network/online.hook';
import { useMember, useProjectScope } from '@/infrastructure/session/session.hook';
import { useCustomerSearch } from '../hooks/customer-search.hook';
import type { CustomerSummary } from '../services/customer-summary';
import { getLatestConversationsQuery, getNewestCustomersQuery } from '../services/customers.service';
import { listRecentCustomers } from '../services/recent-customers';
import { CustomerRow } from './customer-row';

interface CustomerDirectoryProps {
  searchTerm: string;
  excludedId?: string;
  onSelect: (customer: CustomerSummary) => void;
}

type CustomerListProps = CustomerDirectoryProps &
  Pick<QueryListProps<CustomerSummary>, 'query' | 'isLoadingMore' | 'onEndReached'>;

function CustomerList({ searchTerm, excludedId, onSelect, query, ...listProps }: CustomerListProps): ReactNode {
  const { t } = useTranslation('customers', { keyPrefix: 'directory' });
  const noMatchKey = useIsOnline() ? 'noMatch' : 'noCachedMatch';
  const emptyKey = searchTerm ? noMatchKey : 'empty';
  return (
    <QueryList
      {...listProps}
      query={{ ...query, data: query.data?.filter(({ id }) => id !== excludedId) }}
      keyExtractor={(customer) => customer.id}
      renderItem={({ item }) => <CustomerRow customer={item} onPress={() => onSelect(item)} />}
      emptyState={
        <EmptyState
          icon={searchTerm ? 'search' : 'people-outline'}
          tone="neutral"
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
        />
      }
    />
  );
}

function ServerMatches(props: CustomerDirectoryProps): ReactNode {
  return <CustomerList {...props} query={useCustomerSearch(props.searchTerm)} />;
}

function RecentCustomers(props: CustomerDirectoryProps): ReactNode {
  const { searchTerm } = props;
  const scope = useProjectScope();
  const member = useMember();
  const readsCustomers = canReadAllCustomers(member);
  const readsConversations = hasAccess(member, 'inbox');
  const customers = usePagedLiveQuery(readsCustomers ? getNewestCustomersQuery(scope) : null);
  const conversations = usePagedLiveQuery(readsConversations ? getLatestConversationsQuery(scope, member) : null);
  const sources = [readsCustomers && customers, readsConversations && conversations].filter(
    (source) => source !== false,
  );
  const matches = listRecentCustomers(customers, conversations).filter(
    (customer) => !searchTerm || matchesCustomerQuery(customer, searchTerm, createSpellingTokenSets(searchTerm)),
  );
  return (
    <CustomerList
      {...props}
      query={{
        data: sources.every(({ data }) => data) ? matches : undefined,
        error: customers.error ?? conversations.error,
        refetch: () => sources.forEach(({ refetch }) => refetch()),
      }}
      isLoadingMore={sources.some(({ isLoadingMore }) => isLoadingMore)}
      onEndReached={() => sources.forEach(({ loadMore }) => loadMore())}
    />
  );
}

/** The most recent customers first, or those that match `searchTerm`. Offline it searches the cached ones. */
export function CustomerDirectory(props: CustomerDirectoryProps): ReactNode {
  return useIsOnline() && props.searchTerm ? <ServerMatches {...props} /> : <RecentCustomers {...props} />;
}
