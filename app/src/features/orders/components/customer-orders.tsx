import type { Order } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { CustomerRecordsSection } from '@/features/customers/components/customer-records-section';
import { usePagedLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectScope } from '@/infrastructure/session/session.hook';
import { useOrderSummary } from '../hooks/order-labels.hook';
import { getCustomerOrdersQuery } from '../services/orders.service';
import { OrderDetailsSheet } from './order-details-sheet';
import { OrderStatusBadge } from './order-status-badge';

function OrderCard({ order, onPress }: { order: Order; onPress: () => void }): ReactNode {
  const { t } = useTranslation('orders');
  const direction = useDirection();
  const summary = useOrderSummary(order);
  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="label">{t('orderNumber', { number: order.number })}</Text>
          <OrderStatusBadge status={order.status} />
        </Row>
        <Text variant="secondary" color="textMuted" direction={direction}>
          {summary}
        </Text>
      </Column>
    </Card>
  );
}

export function CustomerOrders({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation(['orders', 'navigation']);
  const orders = usePagedLiveQuery(getCustomerOrdersQuery(useProjectScope(), customerId));
  const [openOrderId, setOpenOrderId] = useState<string | null>(null);
  return (
    <>
      <CustomerRecordsSection
        title={t('navigation:titles.Orders')}
        emptyMessage={t('empty.customer')}
        query={orders}
        renderItem={(order) => <OrderCard key={order.id} order={order} onPress={() => setOpenOrderId(order.id)} />}
      />
      {openOrderId && <OrderDetailsSheet orderId={openOrderId} onClose={() => setOpenOrderId(null)} />}
    </>
  );
}
