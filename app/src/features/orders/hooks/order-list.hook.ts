import { normalizeDigits, type Order, type OrderStatus, type WithId } from '@tafaddal/domain';
import type { QueryResult } from '@/components/ui/query-state';
import { useCustomerSearch } from '@/features/customers/hooks/customer-search.hook';
import { usePagedLiveQuery, type PagedResult } from '@/infrastructure/firestore/live-query.hook';
import { useProjectScope } from '@/infrastructure/session/session.hook';
import { getOrderSearchQuery, getOrdersQuery } from '../services/orders.service';

type OrderList = QueryResult<WithId<Order>[]> & Pick<PagedResult<Order>, 'isLoadingMore' | 'loadMore'>;

/** Accepts text around the digits, as in `#1004` or `طلب ١٠٠٤`. */
function parseOrderNumber(text: string): number | null {
  const digits = /^\D*(\d+)\D*$/.exec(normalizeDigits(text))?.[1];
  return digits ? Number(digits) : null;
}

/** The orders that match `searchTerm` by number or customer, or those with `status` if `searchTerm` is empty. */
export function useOrderList(status: OrderStatus | null, searchTerm: string): OrderList {
  const scope = useProjectScope();
  const customers = useCustomerSearch(searchTerm);
  const customerIds = customers.data?.map(({ id }) => id) ?? [];
  const number = parseOrderNumber(searchTerm);
  const searchQuery =
    number !== null || customerIds.length > 0 ? getOrderSearchQuery(scope, number, customerIds) : null;
  const orders = usePagedLiveQuery(searchTerm ? searchQuery : getOrdersQuery(scope, status));
  return searchTerm && !searchQuery ? { ...orders, ...customers, data: customers.data && [] } : orders;
}
