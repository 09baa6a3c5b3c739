import { LIMITS, type OrderItem } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { useFormField } from '@/components/form/form-field.hook';
import { FormNumberField } from '@/components/form/form-number-field';
import { FormTextField } from '@/components/form/form-text-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { createId } from '@/infrastructure/api/create-id';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import type { OrderItemDraft } from '../services/order-draft';

export function createItemDraft(item?: OrderItem): OrderItemDraft {
  return { key: createId(), name: '', qty: 1, unitPrice: '', ...item };
}

export function OrderItemsField(): ReactNode {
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
      {items.map(({ key }, index) => {
        const title = t('form.item', { number: index + 1 });
        return (
          <Card key={key}>
            <Column gap="sm" role="group" aria-label={title}>
              <Row>
                <Text flex variant="label">
                  {title}
                </Text>
                {items.length > 1 && (
                  <IconButton
                    icon="trash-outline"
                    color="textMuted"
                    label={t('form.removeItem', { number: index + 1 })}
                    onPress={() => onChange(items.filter((item) => item.key !== key))}
                  />
                )}
              </Row>
              <FormTextField
                name={`items.${index}.name`}
                label={t('form.itemName')}
                placeholder={t('form.itemName')}
                isLabelHidden
                autoFocus={key === addedItemKey}
              />
              <Row gap="sm" align="flex-start">
                <FormNumberField flex isInteger selectTextOnFocus name={`items.${index}.qty`} label={t('form.qty')} />
                <FormNumberField flex name={`items.${index}.unitPrice`} label={t('form.unitPrice')} />
              </Row>
            </Column>
          </Card>
        );
      })}
      {items.length < LIMITS.orderItemCount && (
        <Button variant="secondary" size="compact" icon="add" label={t('form.addItem')} onPress={addItem} />
      )}
    </Column>
  );
}
