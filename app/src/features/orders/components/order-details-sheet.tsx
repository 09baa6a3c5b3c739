import type { Order, WithId } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { EmptyState } from '@/components/ui/empty-state';
import { Paragraph } from '@/components/ui/paragraph';
import { QueryState } from '@/components/ui/query-state';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { CustomerLinkCard } from '@/features/customers/components/customer-link-card';
import { useCustomerTitle } from '@/features/customers/hooks/customer-labels.hook';
import { getProjectDocument } from '@/infrastructure/firestore/collections';
import { useLiveDocument } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useProjectScope } from '@/infrastructure/session/session.hook';
import { useOrderStatusChange } from '../hooks/order-status.hook';
import { OrderSheet } from './order-sheet';
import { OrderStatusField } from './order-status-field';
import { OrderTotal } from './order-total';

function OrderDetails({ order }: { order: WithId<Order> }): ReactNode {
  const { t } = useTranslation('orders');
  const { formatMoney } = useProjectFormatters();
  const { changeStatus, pendingOrderId } = useOrderStatusChange();
  return (
    <>
      <CustomerLinkCard link={order} />
      <OrderStatusField value={order.status} onChange={(status) => !pendingOrderId && changeStatus(order, status)} />
      <Section title={t('items')}>
        <Card>
          {order.items.map(({ name, qty, unitPrice }, index) => (
            <Row key={index} gap="md" align="flex-start">
              <Column flex>
                <Text>{name}</Text>
                <Text variant="secondary" color="textMuted">
                  {`${qty} × ${formatMoney(unitPrice)}`}
                </Text>
              </Column>
              <Text>{formatMoney(qty * unitPrice)}</Text>
            </Row>
          ))}
          <Divider />
          <OrderTotal total={order.total} />
        </Card>
      </Section>
      {order.notes ? (
        <Section title={t('notes')}>
          <Card variant="filled">
            <Paragraph selectable text={order.notes} />
          </Card>
        </Section>
      ) : null}
    </>
  );
}

export function OrderDetailsSheet({ orderId, onClose }: { orderId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation('orders');
  const { formatDateTime } = useProjectFormatters();
  const orderQuery = useLiveDocument(getProjectDocument(useProjectScope(), 'orders', orderId));
  const order = orderQuery.data;
  const customerTitle = useCustomerTitle({ name: order?.customerName ?? null, phone: order?.customerPhone ?? null });
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Sheet
      title={order ? t('orderNumber', { number: order.number }) : t('order')}
      subtitle={order ? formatDateTime(order.createdAt) : undefined}
      footer={
        order && (
          <Button flex variant="secondary" icon="create-outline" label={t('edit')} onPress={() => setIsEditing(true)} />
        )
      }
      onClose={onClose}
    >
      <QueryState query={orderQuery}>
        {(data) =>
          data ? (
            <OrderDetails order={data} />
          ) : (
            <EmptyState icon="search" tone="neutral" title={t('notFound.title')} message={t('notFound.message')} />
          )
        }
      </QueryState>
      {order && isEditing && (
        <OrderSheet
          order={order}
          customer={{ id: order.customerId, name: customerTitle }}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Sheet>
  );
}
