import type { CatalogItem, WithId } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { useFocusOnError, useFormField, useSubmitOnEnter } from '@/components/form/form-field.hook';
import { FormNumberField } from '@/components/form/form-number-field';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import type { OrderItemDraft } from '../services/order-draft';
import { CatalogSuggestions } from './catalog-suggestions';

interface OrderItemCardProps {
  index: number;
  currency: string;
  autoFocus: boolean;
  onRemove: (() => void) | undefined;
}

export function OrderItemCard({ index, currency, autoFocus, onRemove }: OrderItemCardProps): ReactNode {
  const { t } = useTranslation('orders');
  const project = useProject();
  const path = `items.${index}`;
  const { value: item, onChange } = useFormField<OrderItemDraft>(path);
  const { error: nameError } = useFormField<string>(`${path}.name`);
  const nameRef = useFocusOnError(`${path}.name`);
  const submitProps = useSubmitOnEnter();
  const [selectedName, setSelectedName] = useState(item.name);
  const title = t('form.item', { number: index + 1 });

  /** Words added to a catalog item's name keep its `catalogItemId`; any other change makes it free text. */
  function changeName(name: string): void {
    const { key, qty, unitPrice } = item;
    onChange(name.includes(selectedName) ? { ...item, name } : { key, name, qty, unitPrice });
  }

  function selectCatalogItem({ id, name, price, unit, soldByWeight }: WithId<CatalogItem>): void {
    setSelectedName(name);
    // `price` is in the project's currency, which may have changed since the order was created.
    const unitPrice = currency === project.currency ? price : '';
    onChange({ ...item, catalogItemId: id, name, unitPrice, unit, soldByWeight });
  }

  return (
    <Card>
      <Column gap="sm" role="group" aria-label={title}>
        <Row>
          <Text flex variant="label">
            {title}
          </Text>
          {onRemove && (
            <IconButton
              icon="trash-outline"
              color="textMuted"
              label={t('form.removeItem', { number: index + 1 })}
              onPress={onRemove}
            />
          )}
        </Row>
        <TextField
          {...submitProps}
          ref={nameRef}
          label={t('form.itemName')}
          placeholder={t('form.itemName')}
          isLabelHidden
          autoFocus={autoFocus}
          autoComplete="off"
          value={item.name}
          onChangeText={changeName}
          error={nameError}
        />
        {!item.catalogItemId && <CatalogSuggestions searchText={item.name} onSelect={selectCatalogItem} />}
        <Row gap="sm" align="flex-start">
          <FormNumberField
            flex
            isInteger={!item.soldByWeight}
            selectTextOnFocus
            name={`${path}.qty`}
            label={t('form.qty')}
            suffix={item.unit || undefined}
          />
          <FormNumberField flex name={`${path}.unitPrice`} label={t('form.unitPrice')} />
        </Row>
      </Column>
    </Card>
  );
}
