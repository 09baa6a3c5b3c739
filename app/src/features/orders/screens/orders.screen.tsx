import { ORDER_STATUSES, type OrderStatus } from '@tafaddal/domain';
import { useCallback, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button, type ButtonAction } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListScreen } from '@/components/ui/list-screen';
import { OptionPicker } from '@/components/ui/option-picker';
import { SearchField } from '@/components/ui/search-field';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { TabHeader } from '@/navigation/components/tab-header';
import type { TabScreenProps } from '@/navigation/routes';
import { OrderDetailsSheet } from '../components/order-details-sheet';
import { OrderRow } from '../components/order-row';
import { OrderSheet } from '../components/order-sheet';
import { useOrderList } from '../hooks/order-list.hook';
import { useOrderStatusChange } from '../hooks/order-status.hook';
import { ORDER_STATUS_APPEARANCE } from '../services/order-status';

export function OrdersScreen({ navigation, route }: TabScreenProps<'Orders'>): ReactNode {
  const { t } = useTranslation(['orders', 'navigation']);
  const openOrderId = route.params?.orderId;
  const [statusFilter, setStatusFilter] = useState<OrderStatus | null>(null);
  const [searchText, setSearchText] = useState('');
  const [swipedOrderId, setSwipedOrderId] = useState<string | null>(null);
  const [menuOrderId, setMenuOrderId] = useState<string | null>(null);
  const [isCreating, setIsCreating] = useState(false);
  const searchTerm = searchText.trim();
  const orders = useOrderList(statusFilter, searchTerm);
  const { changeStatus, pendingOrderId } = useOrderStatusChange();
  const menuOrder = orders.data?.find(({ id }) => id === menuOrderId);

  const openOrder = useCallback((orderId: string) => navigation.setParams({ orderId }), [navigation]);
  const updateSwipedOrder = useCallback((orderId: string, isSwiped: boolean) => {
    if (isSwiped) setSwipedOrderId(orderId);
    else setSwipedOrderId((currentId) => (currentId === orderId ? null : currentId));
  }, []);
  const createAction: ButtonAction = { icon: 'add', label: t('newOrder'), onPress: () => setIsCreating(true) };

  // A search covers every status, so each of the two resets the other.
  function applyFilter(status: OrderStatus | null, text = ''): void {
    setSwipedOrderId(null);
    setStatusFilter(status);
    setSearchText(text);
  }

  return (
    <GestureHandlerRootView>
      <ListScreen
        header={
          <TabHeader title={t('navigation:titles.Orders')} actions={<Button size="compact" {...createAction} />} />
        }
        toolbar={
          <>
            <SearchField
              value={searchText}
              onChangeText={(text) => applyFilter(null, text)}
              placeholder={t('search')}
            />
            <ChipRow label={t('filter')}>
              {[null, ...ORDER_STATUSES].map((status) => (
                <Chip
                  key={status ?? 'all'}
                  label={status ? t(`statuses.${status}`) : t('allStatuses')}
                  isSelected={status === statusFilter}
                  onPress={() => applyFilter(status)}
                />
              ))}
            </ChipRow>
          </>
        }
        query={orders}
        keyExtractor={({ id }) => id}
        renderItem={({ item: order }) => (
          <OrderRow
            order={order}
            isSelected={order.id === openOrderId}
            isSwiped={order.id === swipedOrderId}
            isSaving={order.id === pendingOrderId}
            onOpen={openOrder}
            onOpenMenu={setMenuOrderId}
            onSwipedChange={updateSwipedOrder}
            onChangeStatus={changeStatus}
          />
        )}
        // A recycled row is closed, so the swipe state must not outlive a scroll.
        onScroll={() => setSwipedOrderId(null)}
        onEndReached={orders.loadMore}
        isLoadingMore={orders.isLoadingMore}
        emptyState={
          statusFilter || searchTerm ? (
            <EmptyState
              icon={statusFilter ? ORDER_STATUS_APPEARANCE[statusFilter].icon : 'search'}
              tone="neutral"
              title={t(statusFilter ? 'empty.filtered' : 'empty.noMatch')}
              action={{ label: t('empty.showAll'), onPress: () => applyFilter(null) }}
            />
          ) : (
            <EmptyState
              icon="bag-handle-outline"
              title={t('empty.title')}
              message={t('empty.message')}
              action={createAction}
            />
          )
        }
      >
        {isCreating && <OrderSheet onClose={() => setIsCreating(false)} />}
        {openOrderId ? <OrderDetailsSheet orderId={openOrderId} onClose={() => navigation.replaceParams({})} /> : null}
        {menuOrder && (
          <OptionPicker
            title={t('changeStatus', { number: menuOrder.number })}
            options={ORDER_STATUSES.map((status) => ({
              value: status,
              label: t(`statuses.${status}`),
              leading: <Icon name={ORDER_STATUS_APPEARANCE[status].icon} size={22} color="textMuted" />,
            }))}
            value={menuOrder.status}
            onSelect={(status) => changeStatus(menuOrder, status)}
            onClose={() => setMenuOrderId(null)}
          />
        )}
      </ListScreen>
    </GestureHandlerRootView>
  );
}
