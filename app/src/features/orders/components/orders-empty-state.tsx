import type { ReactNode } from 'react';
import type { ButtonAction } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { ORDER_STATUS_APPEARANCE } from '../services/order-status';
import type { OrderSelection } from './order-filters';

interface OrdersEmptyStateProps extends OrderSelection {
  isSearching: boolean;
  createAction: ButtonAction;
  onShowAll: () => void;
}

export function OrdersEmptyState({
  view,
  status,
  isSearching,
  createAction,
  onShowAll,
}: OrdersEmptyStateProps): ReactNode {
  const { t } = useTranslation('orders');
  const filteredProps = { tone: 'neutral', action: { label: t('empty.showAll'), onPress: onShowAll } } as const;
  if (isSearching) return <EmptyState {...filteredProps} icon="search" title={t('empty.noMatch')} />;
  if (status) {
    return <EmptyState {...filteredProps} icon={ORDER_STATUS_APPEARANCE[status].icon} title={t('empty.filtered')} />;
  }
  if (view === 'all') {
    return (
      <EmptyState
        icon="bag-handle-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={createAction}
      />
    );
  }
  const isDayView = view === 'today' || view === 'tomorrow';
  return (
    <EmptyState
      {...filteredProps}
      icon={isDayView ? 'calendar-outline' : 'checkmark-done'}
      title={t(`empty.${view}`)}
      message={isDayView ? t('empty.dueHint') : undefined}
    />
  );
}
