import type { Order, OrderStatus, WithId } from '@tafaddal/domain';
import { memo, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Column } from '@/components/ui/stack';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { NEXT_ORDER_STATUS, ORDER_STATUS_APPEARANCE } from '../services/order-status';
import { OrderRowContent } from './order-row-content';
import { useStyles } from './order-row.styles';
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
  const isWideLayout = useIsWideLayout();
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
        <OrderRowContent order={order} />
      </ListRow>
    </SwipeableRow>
  );
});
