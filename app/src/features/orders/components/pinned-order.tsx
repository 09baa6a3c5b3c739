import type { Order } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useProjectScope } from '@/infrastructure/session/session.hook';
import { useOrderSummary } from '../hooks/order-labels.hook';
import { getOpenOrderQuery } from '../services/orders.service';
import { OrderDetailsSheet } from './order-details-sheet';
import { OrderStatusBadge } from './order-status-badge';

function PinnedOrderRow({ order, onPress }: { order: Order; onPress: () => void }): ReactNode {
  const { t } = useTranslation('orders');
  const { formatDateTime } = useProjectFormatters();
  const label = t('orderNumber', { number: order.number });
  return (
    <ListRow
      testID="pinned-record"
      title={order.dueAt ? `${label} · ${formatDateTime(order.dueAt)}` : label}
      subtitle={useOrderSummary(order)}
      lineCount={1}
      leading={<Icon name="receipt-outline" color="primary" />}
      trailing={<OrderStatusBadge status={order.status} />}
      onPress={onPress}
    />
  );
}

export function PinnedOrder({ customerId }: { customerId: string }): ReactNode {
  const [order] = useLiveQuery(getOpenOrderQuery(useProjectScope(), customerId)).data ?? [];
  const [orderId, setOrderId] = useState<string | null>(null);
  return (
    <>
      {order && <PinnedOrderRow order={order} onPress={() => setOrderId(order.id)} />}
      {orderId && <OrderDetailsSheet orderId={orderId} onClose={() => setOrderId(null)} />}
    </>
  );
}
