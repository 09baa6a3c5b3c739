import { getCatalogItemKey, type CatalogItem, type WithId } from '@tafaddal/domain';
import { catalogItemFieldsSchema } from '@tafaddal/domain/schemas';
import { useEditForm, type EditFormController } from '@/components/form/edit-form.hook';
import type { NumberFieldValue } from '@/components/form/form-number-field';
import { showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { useCatalogItems } from './catalog-items.hook';

interface CatalogItemValues extends Pick<CatalogItem, 'name' | 'unit' | 'soldByWeight' | 'available'> {
  price: NumberFieldValue;
  durationMin: NumberFieldValue;
}

function getValues(item: CatalogItem | undefined): CatalogItemValues {
  const { name = '', price = '', unit = '', soldByWeight = false, durationMin, available = true } = item ?? {};
  return { name, price, unit, soldByWeight, durationMin: durationMin ?? '', available };
}

export function useCatalogItemForm(
  item: WithId<CatalogItem> | undefined,
  onCreated: () => void,
): EditFormController<CatalogItemValues> {
  const { t } = useTranslation('catalog');
  const { type } = useProject();
  const { data: items = [] } = useCatalogItems();
  const saving = useOperation('saveCatalogItem', {
    onSuccess() {
      showToast({ message: t(`${type}.saved`) });
      if (!item) onCreated();
    },
  });

  function isDuplicate(values: CatalogItemValues): boolean {
    const key = getCatalogItemKey(values);
    return items.some((other) => other.id !== form.recordId && getCatalogItemKey(other) === key);
  }

  const form: EditFormController<CatalogItemValues> = useEditForm({
    schema: catalogItemFieldsSchema,
    record: item,
    getValues,
    toInput: (values) => ({ ...values, durationMin: String(values.durationMin).trim() ? values.durationMin : null }),
    validate: (values) => (isDuplicate(values) ? { name: t(`${type}.duplicate`) } : {}),
    fields: {
      name: { label: t('fields.name') },
      price: { label: t('fields.price') },
      unit: { label: t('fields.unit') },
      durationMin: { label: t('fields.durationMin') },
      soldByWeight: { label: t('fields.soldByWeight'), format: (stored) => t(stored.soldByWeight ? 'yes' : 'no') },
      available: { label: t(`${type}.available`), format: (stored) => t(stored.available ? 'yes' : 'no') },
    },
    onSubmit: (input, { recordId }) => saving.mutateAsync({ catalogItemId: recordId, ...input }),
  });
  return form;
}
