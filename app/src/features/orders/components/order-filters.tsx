import type { OrderStatus } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/stack';
import { isolateLtr } from '@/infrastructure/i18n/direction';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { useOrderList } from '../hooks/order-list.hook';
import { COUNTED_ORDER_VIEWS, VIEW_STATUSES, type OrderView } from '../services/order-views';

export interface OrderSelection {
  view: OrderView;
  status: OrderStatus | null;
}

function CountedViewChip({
  view,
  hasCount,
  ...chipProps
}: {
  view: OrderView;
  hasCount: boolean;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('orders');
  const { data, hasMore } = useOrderList(view, null, { isEnabled: hasCount });
  const countLabel = hasMore ? isolateLtr(`${data?.length}+`) : data?.length;
  return <Chip {...chipProps} label={[t(`views.${view}`), countLabel].filter(Boolean).join(' ')} />;
}

export function OrderFilters({
  value,
  hasCounts,
  onChange,
}: {
  value: OrderSelection;
  hasCounts: boolean;
  onChange: (value: OrderSelection) => void;
}): ReactNode {
  const { t } = useTranslation('orders');
  const isWideLayout = useIsWideLayout();
  const Container = isWideLayout ? Row : Column;
  const selectView = (view: OrderView): void => onChange({ view, status: null });
  return (
    <Container justify="space-between" wrap={isWideLayout}>
      <ChipRow wrap={isWideLayout} label={t('viewPicker')}>
        <Chip label={t('views.all')} isSelected={value.view === 'all'} onPress={() => selectView('all')} />
        {COUNTED_ORDER_VIEWS.map((view) => (
          <CountedViewChip
            key={view}
            view={view}
            hasCount={hasCounts}
            isSelected={view === value.view}
            onPress={() => selectView(view)}
          />
        ))}
      </ChipRow>
      <ChipRow wrap={isWideLayout} label={t('filter')}>
        {VIEW_STATUSES[value.view].map((status) => (
          <Chip
            key={status}
            label={t(`statuses.${status}`)}
            isSelected={status === value.status}
            onPress={() => onChange({ ...value, status: status === value.status ? null : status })}
          />
        ))}
      </ChipRow>
    </Container>
  );
}
