import type { Order } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useLinkedCustomerTitle } from '@/features/customers/hooks/customer-labels.hook';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { useItemsSummary, useOrderMoneyFormatter } from '../hooks/order-labels.hook';
import { OrderBalance } from './order-balance';
import { OrderDue } from './order-due';
import { useStyles } from './order-row.styles';
import { OrderStatusBadge } from './order-status-badge';

const COLUMN_NAMES = ['order', 'items', 'due', 'total', 'status'] as const;

export function OrderTableHeader(): ReactNode {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  return (
    <Row aria-hidden gap="md" style={styles.tableHeader}>
      {COLUMN_NAMES.map((name) => (
        <Column key={name} style={styles[name]}>
          <Text variant="secondary" weight="semibold" color="textMuted">
            {t(name === 'due' ? 'due.label' : name)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** The columns of `OrderTableHeader` on a wide screen, and a few lines on a phone. */
export function OrderRowContent({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const direction = useDirection();
  const isWideLayout = useIsWideLayout();
  const { formatTimestamp } = useProjectFormatters();
  const formatMoney = useOrderMoneyFormatter(order);
  const customerTitle = useLinkedCustomerTitle(order);
  const itemsSummary = useItemsSummary(order.items);

  const customer = (
    <Text flex={!isWideLayout} variant="label" numberOfLines={1}>
      {customerTitle}
    </Text>
  );
  const caption = (
    <Text variant="caption" color="textMuted">
      {`${t('orderNumber', { number: order.number })} · ${formatTimestamp(order.createdAt)}`}
    </Text>
  );
  const items = (
    <Text flex={!isWideLayout} variant="secondary" direction={direction}>
      {itemsSummary}
    </Text>
  );
  const total = <Text variant="label">{formatMoney(order.total)}</Text>;

  return isWideLayout ? (
    <Row gap="md">
      <Column style={styles.order}>
        {customer}
        {caption}
      </Column>
      <Column style={styles.items}>{items}</Column>
      <Column style={styles.due}>
        <OrderDue order={order} />
      </Column>
      <Column style={styles.total}>
        {total}
        <OrderBalance order={order} />
      </Column>
      <Column style={styles.status}>
        <OrderStatusBadge status={order.status} />
      </Column>
    </Row>
  ) : (
    <>
      <Row gap="sm">
        {customer}
        {total}
      </Row>
      <Row gap="sm" align="flex-start">
        {items}
        <OrderBalance order={order} />
      </Row>
      <OrderDue order={order} />
      <Row gap="sm" justify="space-between" wrap>
        {caption}
        <OrderStatusBadge status={order.status} />
      </Row>
    </>
  );
}
