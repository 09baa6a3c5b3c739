import { isOrderOverdue, type Order } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useClockValue } from '@/infrastructure/elapsed-time.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { FULFILLMENT_ICONS } from '../services/order-status';

/** When and how the customer gets the order. Renders nothing if neither is set. */
export function OrderDue({ order }: { order: Pick<Order, 'status' | 'dueAt' | 'fulfillment'> }): ReactNode {
  const { t } = useTranslation('orders');
  const { formatDateTime } = useProjectFormatters();
  const { dueAt, fulfillment } = order;
  const isOverdue = useClockValue((now) => isOrderOverdue(order, now));
  // "Tomorrow" becomes "Today" at midnight.
  const dueLabel = useClockValue(() => (dueAt ? formatDateTime(dueAt) : ''));
  if (!dueAt && !fulfillment) return null;
  const labels = [isOverdue && t('due.overdue'), dueLabel, fulfillment && t(`fulfillments.${fulfillment}`)];
  return (
    <Row gap="xs">
      <Icon
        name={fulfillment ? FULFILLMENT_ICONS[fulfillment] : 'time-outline'}
        size={16}
        color={isOverdue ? 'danger' : 'textMuted'}
      />
      <Text flex variant="secondary" color={isOverdue ? 'danger' : 'text'}>
        {labels.filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}
