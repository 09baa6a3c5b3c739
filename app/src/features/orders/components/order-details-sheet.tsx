import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { Sheet } from '@/components/ui/sheet';
import { useLinkedCustomerTitle } from '@/features/customers/hooks/customer-labels.hook';
import { getProjectDocument } from '@/infrastructure/firestore/collections';
import { useLiveDocument } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useProjectScope } from '@/infrastructure/session/session.hook';
import { OrderDetails } from './order-details';
import { OrderSheet } from './order-sheet';

export function OrderDetailsSheet({ orderId, onClose }: { orderId: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation('orders');
  const { formatDateTime } = useProjectFormatters();
  const orderQuery = useLiveDocument(getProjectDocument(useProjectScope(), 'orders', orderId));
  const order = orderQuery.data;
  const customerTitle = useLinkedCustomerTitle(order);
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
