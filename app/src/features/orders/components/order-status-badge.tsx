import type { OrderStatus } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { ORDER_STATUS_APPEARANCE } from '../services/order-status';

export function OrderStatusBadge({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useTranslation('orders');
  return <Badge label={t(`statuses.${status}`)} {...ORDER_STATUS_APPEARANCE[status]} />;
}
