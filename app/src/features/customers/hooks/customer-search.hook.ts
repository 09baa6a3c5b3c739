import { MINUTE_MS, type CustomerMatch } from '@tafaddal/domain';
import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import type { QueryResult } from '@/components/ui/query-state';
import { useOperationQuery } from '@/infrastructure/api/operation.hook';
import { useDebouncedValue } from '@/infrastructure/debounced-value.hook';

const DEBOUNCE_MS = 250;
const MAX_QUERY_LENGTH = 100;

/** Searches all customers by name or number, once typing pauses. `searchText` must not be blank. */
export function useCustomerSearch(searchText: string): QueryResult<CustomerMatch[]> {
  const query = useDebouncedValue(searchText.trim().slice(0, MAX_QUERY_LENGTH), DEBOUNCE_MS, '');
  const { data, error, refetch } = useOperationQuery(
    'searchCustomers',
    { query },
    { enabled: query !== '', placeholderData: keepPreviousData, gcTime: MINUTE_MS },
  );
  return { data: data?.customers, error, refetch };
}

/** Search results have no listener, so call the returned function after changing a customer. */
export function useSearchInvalidation(): () => void {
  const client = useQueryClient();
  return () => void client.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes('searchCustomers') });
}
