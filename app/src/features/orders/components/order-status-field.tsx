import { ORDER_STATUSES, type OrderStatus } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { ORDER_STATUS_APPEARANCE } from '../services/order-status';

interface OrderStatusFieldProps {
  value: OrderStatus;
  onChange: (status: OrderStatus) => void;
}

export function OrderStatusField({ value, onChange }: OrderStatusFieldProps): ReactNode {
  const { t } = useTranslation('orders');
  return (
    <Field label={t('status')}>
      <ChipRow wrap label={t('status')}>
        {ORDER_STATUSES.map((status) => (
          <Chip
            key={status}
            label={t(`statuses.${status}`)}
            icon={ORDER_STATUS_APPEARANCE[status].icon}
            isSelected={status === value}
            onPress={() => onChange(status)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
