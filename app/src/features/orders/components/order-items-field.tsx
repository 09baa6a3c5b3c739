import { LIMITS, type OrderItem } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { useFormField } from '@/components/form/form-field.hook';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/stack';
import { createId } from '@/infrastructure/api/create-id';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import type { OrderItemDraft } from '../services/order-draft';
import { OrderItemCard } from './order-item-card';

export function createItemDraft(item?: OrderItem): OrderItemDraft {
  return { key: createId(), name: '', qty: 1, unitPrice: '', ...item };
}

export function OrderItemsField({ currency }: { currency: string }): ReactNode {
  const { t } = useTranslation('orders');
  const { value: items, onChange } = useFormField<OrderItemDraft[]>('items');
  const [addedItemKey, setAddedItemKey] = useState<string>();

  function addItem(): void {
    const item = createItemDraft();
    setAddedItemKey(item.key);
    onChange([...items, item]);
  }

  return (
    <Column gap="sm">
      {items.map(({ key }, index) => (
        <OrderItemCard
          key={key}
          index={index}
          currency={currency}
          autoFocus={key === addedItemKey}
          onRemove={items.length > 1 ? () => onChange(items.filter((item) => item.key !== key)) : undefined}
        />
      ))}
      {items.length < LIMITS.orderItemCount && (
        <Button variant="secondary" size="compact" icon="add" label={t('form.addItem')} onPress={addItem} />
      )}
    </Column>
  );
}
