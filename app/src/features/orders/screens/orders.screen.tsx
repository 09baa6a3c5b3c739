import { addLocalDays, ORDER_STATUSES } from '@tafaddal/domain';
import { startTransition, useCallback, useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AddButton } from '@/components/ui/add-button';
import { Button, type ButtonAction } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListScreen } from '@/components/ui/list-screen';
import { Notice } from '@/components/ui/notice';
import { OptionPicker } from '@/components/ui/option-picker';
import { SearchField } from '@/components/ui/search-field';
import { Column, Row } from '@/components/ui/stack';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useToday } from '@/infrastructure/session/today.hook';
import { TabHeader } from '@/navigation/components/tab-header';
import type { TabScreenProps } from '@/navigation/routes';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { OrderDetailsSheet } from '../components/order-details-sheet';
import { OrderFilters, type OrderSelection } from '../components/order-filters';
import { OrderRow } from '../components/order-row';
import { OrderTableHeader } from '../components/order-row-content';
import { OrderSheet } from '../components/order-sheet';
import { OrdersEmptyState } from '../components/orders-empty-state';
import { PreparationSheet } from '../components/preparation-sheet';
import { useOrderList } from '../hooks/order-list.hook';
import { useOrderSearch } from '../hooks/order-search.hook';
import { useOrderStatusChange } from '../hooks/order-status.hook';
import { ORDER_STATUS_APPEARANCE } from '../services/order-status';

const ALL_ORDERS: OrderSelection = { view: 'all', status: null };

export function OrdersScreen({ navigation, route }: TabScreenProps<'Orders'>): ReactNode {
  const { t } = useTranslation(['orders', 'navigation']);
  const openOrderId = route.params?.orderId;
  const isWideLayout = useIsWideLayout();
  const today = useToday();
  const [selection, setSelection] = useState(ALL_ORDERS);
  const [searchText, setSearchText] = useState('');
  const [swipedOrderId, setSwipedOrderId] = useState<string | null>(null);
  const [menuOrderId, setMenuOrderId] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'order' | 'preparation' | null>(null);
  const searchTerm = searchText.trim();
  const list = useOrderList(selection.view, selection.status);
  const search = useOrderSearch(searchTerm);
  const orders = searchTerm ? search : list;
  const { changeStatus, pendingOrderId } = useOrderStatusChange();
  const menuOrder = orders.data?.find(({ id }) => id === menuOrderId);

  // Firestore delivers simultaneous queries together, so the counts would delay the first rows.
  const [hasCounts, setHasCounts] = useState(false);
  const hasResult = Boolean(list.data ?? list.error);
  useEffect(() => {
    if (hasResult) startTransition(() => setHasCounts(true));
  }, [hasResult]);

  const openOrder = useCallback((orderId: string) => navigation.setParams({ orderId }), [navigation]);
  const updateSwipedOrder = useCallback((orderId: string, isSwiped: boolean) => {
    if (isSwiped) setSwipedOrderId(orderId);
    else setSwipedOrderId((currentId) => (currentId === orderId ? null : currentId));
  }, []);
  const createAction: ButtonAction = { icon: 'add', label: t('newOrder'), onPress: () => setOpenSheet('order') };

  // A search covers every order, so each of the two resets the other.
  function applyFilter(nextSelection: OrderSelection, text = ''): void {
    setSwipedOrderId(null);
    setSelection(nextSelection);
    setSearchText(text);
  }

  return (
    <GestureHandlerRootView>
      <ListScreen
        header={<TabHeader title={t('navigation:titles.Orders')} actions={<AddButton {...createAction} />} />}
        toolbar={
          <>
            <Row gap="sm">
              <Column flex>
                <SearchField
                  value={searchText}
                  onChangeText={(text) => applyFilter(ALL_ORDERS, text)}
                  placeholder={t('search')}
                />
              </Column>
              <Button
                variant="secondary"
                size="compact"
                icon={isWideLayout ? 'list-outline' : undefined}
                label={t(isWideLayout ? 'preparation.title' : 'preparation.shortTitle')}
                onPress={() => setOpenSheet('preparation')}
              />
            </Row>
            <OrderFilters value={selection} hasCounts={hasCounts} onChange={applyFilter} />
            {search.isIncomplete && <Notice message={t('searchIncomplete')} />}
          </>
        }
        width="wide"
        query={orders}
        ListHeaderComponent={isWideLayout ? OrderTableHeader : null}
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
          <OrdersEmptyState
            {...selection}
            isSearching={searchTerm !== ''}
            createAction={createAction}
            onShowAll={() => applyFilter(ALL_ORDERS)}
          />
        }
      >
        {openSheet === 'order' && <OrderSheet onClose={() => setOpenSheet(null)} />}
        {openSheet === 'preparation' && (
          <PreparationSheet
            initialDate={addLocalDays(today, selection.view === 'tomorrow' ? 1 : 0)}
            onClose={() => setOpenSheet(null)}
          />
        )}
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
