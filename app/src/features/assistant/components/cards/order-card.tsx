import type { Order, WithId } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useLinkedCustomerTitle } from '@/features/customers/hooks/customer-labels.hook';
import { OrderBalance } from '@/features/orders/components/order-balance';
import { OrderDetailsSheet } from '@/features/orders/components/order-details-sheet';
import { OrderDue } from '@/features/orders/components/order-due';
import { OrderStatusBadge } from '@/features/orders/components/order-status-badge';
import { useOrderSummary } from '@/features/orders/hooks/order-labels.hook';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { RecordCard, type ChoiceProps } from './record-card';

export function OrderCard({ order, onChoose }: ChoiceProps & { order: WithId<Order> }): ReactNode {
  const { t } = useTranslation('orders');
  const direction = useDirection();
  const customerTitle = useLinkedCustomerTitle(order);
  const summary = useOrderSummary(order);
  const orderTitle = t('orderNumber', { number: order.number });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RecordCard
        title={customerTitle}
        leading={<IconTile icon="bag-handle-outline" />}
        badge={<OrderStatusBadge status={order.status} />}
        onOpen={() => setIsOpen(true)}
        onChoose={onChoose && (() => onChoose(orderTitle))}
      >
        <Text variant="secondary" numberOfLines={1}>
          {orderTitle}
        </Text>
        <Text variant="secondary" color="textMuted" direction={direction}>
          {summary}
        </Text>
        <OrderDue order={order} />
        <OrderBalance order={order} />
      </RecordCard>
      {isOpen && <OrderDetailsSheet orderId={order.id} onClose={() => setIsOpen(false)} />}
    </>
  );
}
