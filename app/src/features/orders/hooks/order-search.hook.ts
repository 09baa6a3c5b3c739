import { createQueryTokenSets, matchesCustomerQuery, normalizeDigits } from '@tafaddal/domain';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useCustomerSearch } from '@/features/customers/hooks/customer-search.hook';
import { usePagedLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useProjectScope } from '@/infrastructure/session/session.hook';
import { getOrderSearchQuery, MAX_SEARCH_CUSTOMER_COUNT, SEARCH_PAGE_SIZE } from '../services/orders.service';
import type { OrderList } from './order-list.hook';

/** Accepts text around the digits, as in `#1004` or `طلب ١٠٠٤`. */
function parseOrderNumber(text: string): number | null {
  const digits = /^\D*(\d+)\D*$/.exec(normalizeDigits(text))?.[1];
  return digits ? Number(digits) : null;
}

/** The longest word of `searchTerm`, or null if it has only digits. */
function selectNameToken(searchTerm: string): string | null {
  const words = createQueryTokenSets(searchTerm)
    .at(-1)
    ?.filter((token) => /\D/.test(token));
  return words?.sort((first, second) => second.length - first.length)[0] ?? null;
}

/**
 * The orders that match `searchTerm` by number or customer, newest first. If more customers match than a query can
 * name, it queries one word and checks the others here. `isIncomplete` means that there was no such word.
 */
export function useOrderSearch(searchTerm: string): OrderList & { isIncomplete: boolean } {
  const scope = useProjectScope();
  const customers = useCustomerSearch(searchTerm);
  const customerIds = (searchTerm ? customers.data : undefined)?.map(({ id }) => id) ?? [];
  const number = parseOrderNumber(searchTerm);
  const hasTooManyCustomers = customerIds.length > MAX_SEARCH_CUSTOMER_COUNT;
  const nameToken = hasTooManyCustomers ? selectNameToken(searchTerm) : null;
  const hasCriteria = number !== null || customerIds.length > 0;
  const candidates = usePagedLiveQuery(
    hasCriteria ? getOrderSearchQuery(scope, { number, customerIds, nameToken }) : null,
  );
  const matches = useMemo(
    () =>
      candidates.data?.filter(
        (order) =>
          nameToken === null ||
          order.number === number ||
          matchesCustomerQuery({ name: order.customerName, phone: order.customerPhone }, searchTerm),
      ),
    [candidates.data, nameToken, number, searchTerm],
  );

  // A page that adds no row does not make the list request the next one.
  const lastCandidateId = candidates.hasMore ? candidates.data?.at(-1)?.id : undefined;
  const skippedId = matches?.some((match) => candidates.data?.slice(-SEARCH_PAGE_SIZE).includes(match))
    ? undefined
    : lastCandidateId;
  const loadNextPage = useEffectEvent(() => candidates.loadMore());
  useEffect(() => {
    if (skippedId) loadNextPage();
  }, [skippedId]);

  const isIncomplete = hasTooManyCustomers && nameToken === null;
  if (!hasCriteria) return { ...candidates, ...customers, data: customers.data && [], isIncomplete };
  return { ...candidates, data: skippedId && matches?.length === 0 ? undefined : matches, isIncomplete };
}
