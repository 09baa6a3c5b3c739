import { isOpenOrderStatus, isOrderOverdue, type Order, type OrderStatus, type WithId } from '@tafaddal/domain';
import { useMemo } from 'react';
import type { QueryResult } from '@/components/ui/query-state';
import { useClockValue } from '@/infrastructure/elapsed-time.hook';
import { usePagedLiveQuery, type PagedResult } from '@/infrastructure/firestore/live-query.hook';
import { useProject, useProjectScope } from '@/infrastructure/session/session.hook';
import { useToday } from '@/infrastructure/session/today.hook';
import { getViewFilter, VIEW_STATUSES, type OrderView } from '../services/order-views';
import { getOrdersQuery } from '../services/orders.service';

export type OrderList = QueryResult<WithId<Order>[]> &
  Pick<PagedResult<Order>, 'hasMore' | 'isLoadingMore' | 'loadMore'>;

const NO_ORDERS: WithId<Order>[] = [];

function useOrdersWithStatus(view: OrderView, statuses: OrderStatus[]): OrderList {
  const scope = useProjectScope();
  const filter = getViewFilter(view, useToday(), useProject().timezone);
  const orders = usePagedLiveQuery(statuses.length > 0 ? getOrdersQuery(scope, { ...filter, statuses }) : null);
  return statuses.length > 0 ? orders : { ...orders, data: NO_ORDERS };
}

/** The orders of `view`: all open ones, and then the finished ones. A null `status` matches each of the view's. */
export function useOrderList(view: OrderView, status: OrderStatus | null = null, { isEnabled = true } = {}): OrderList {
  const statuses = VIEW_STATUSES[view].filter((candidate) => isEnabled && candidate === (status ?? candidate));
  const open = useOrdersWithStatus(view, statuses.filter(isOpenOrderStatus));
  const finished = useOrdersWithStatus(
    view,
    statuses.filter((candidate) => !isOpenOrderStatus(candidate)),
  );
  const isOpenComplete = open.data !== undefined && !open.hasMore;
  const data = useMemo(() => {
    if (!open.data || !isOpenComplete) return open.data;
    if (!finished.data) return open.data.length > 0 ? open.data : undefined;
    // An order whose status changes is briefly in both results.
    return [...new Map([...open.data, ...finished.data].map((order) => [order.id, order])).values()];
  }, [open.data, finished.data, isOpenComplete]);
  const overdueCount = useClockValue((now) => data?.filter((order) => isOrderOverdue(order, now)).length ?? 0);

  const list = { ...(isOpenComplete ? finished : open), data };
  if (view !== 'overdue' || !data || overdueCount === data.length) return list;
  return { ...list, data: data.slice(0, overdueCount), hasMore: false };
}
