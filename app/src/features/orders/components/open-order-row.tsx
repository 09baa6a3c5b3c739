import type { Order } from '@tafaddal/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useOrderSummary } from '../hooks/order-labels.hook';
import { OrderStatusBadge } from './order-status-badge';

export function OpenOrderRow({ order, ...rowProps }: PropsWithChildren<ListRowProps> & { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const { formatDateTime } = useProjectFormatters();
  const label = t('orderNumber', { number: order.number });
  return (
    <ListRow
      {...rowProps}
      title={order.dueAt ? `${label} · ${formatDateTime(order.dueAt)}` : label}
      subtitle={useOrderSummary(order)}
      leading={<Icon name="receipt-outline" color="primary" />}
      trailing={<OrderStatusBadge status={order.status} />}
    />
  );
}
