import type { Order, OrderStatus, WithId } from '@tafaddal/domain';
import { memo, type ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useCustomerTitle } from '@/features/customers/hooks/customer-labels.hook';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { useItemsSummary, useOrderMoneyFormatter } from '../hooks/order-labels.hook';
import { NEXT_ORDER_STATUS, ORDER_STATUS_APPEARANCE } from '../services/order-status';
import { useStyles } from './order-row.styles';
import { OrderStatusBadge } from './order-status-badge';
import { SwipeableRow } from './swipeable-row';

interface OrderRowProps {
  order: WithId<Order>;
  isSelected: boolean;
  isSwiped: boolean;
  isSaving: boolean;
  onOpen: (orderId: string) => void;
  onOpenMenu: (orderId: string) => void;
  onSwipedChange: (orderId: string, isSwiped: boolean) => void;
  onChangeStatus: (order: WithId<Order>, status: OrderStatus) => void;
}

export const OrderRow = memo(function OrderRow({
  order,
  isSelected,
  isSwiped,
  isSaving,
  onOpen,
  onOpenMenu,
  onSwipedChange,
  onChangeStatus,
}: OrderRowProps): ReactNode {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const direction = useDirection();
  const isWideLayout = useIsWideLayout();
  const { formatTimestamp } = useProjectFormatters();
  const formatMoney = useOrderMoneyFormatter(order);
  const customerTitle = useCustomerTitle({ name: order.customerName, phone: order.customerPhone });
  const itemsSummary = useItemsSummary(order.items);
  const orderTitle = t('orderNumber', { number: order.number });

  const nextStatus = NEXT_ORDER_STATUS[order.status];
  const actions = (nextStatus ? ([nextStatus, 'cancelled'] as const) : []).map((status) => ({
    ...ORDER_STATUS_APPEARANCE[status],
    label: t(`statusActions.${status}`),
    onPress: () => onChangeStatus(order, status),
  }));
  const [shortcut] = actions;

  return (
    <SwipeableRow actions={actions} isSwiped={isSwiped} onSwipedChange={(value) => onSwipedChange(order.id, value)}>
      <ListRow
        testID="order-row"
        isSelected={isSelected}
        // A mouse drag ends with a click, which must not open the order.
        onPress={() => !isSwiped && onOpen(order.id)}
        leading={isWideLayout && <Avatar name={order.customerName} seed={order.customerId} />}
        actions={
          <>
            {isWideLayout && (
              <Column style={styles.shortcut}>
                {shortcut && (
                  <Button
                    variant="secondary"
                    size="compact"
                    label={shortcut.label}
                    accessibilityLabel={`${shortcut.label}: ${orderTitle}`}
                    onPress={() => !isSwiped && !isSaving && shortcut.onPress()}
                  />
                )}
              </Column>
            )}
            <IconButton
              icon="ellipsis-vertical"
              color="textMuted"
              label={t('changeStatus', { number: order.number })}
              isLoading={isSaving}
              onPress={() => !isSwiped && onOpenMenu(order.id)}
            />
          </>
        }
      >
        <Row gap="sm">
          <Text flex variant="label" numberOfLines={1}>
            {customerTitle}
          </Text>
          <Text variant="label">{formatMoney(order.total)}</Text>
        </Row>
        <Text variant="secondary" direction={direction}>
          {itemsSummary}
        </Text>
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="caption" color="textMuted">
            {`${orderTitle} · ${formatTimestamp(order.createdAt)}`}
          </Text>
          <OrderStatusBadge status={order.status} />
        </Row>
      </ListRow>
    </SwipeableRow>
  );
});
