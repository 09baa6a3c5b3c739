import { getRevision, type CatalogItem, type WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { FormNumberField } from '@/components/form/form-number-field';
import { FormSheet } from '@/components/form/form-sheet';
import { FormTextField } from '@/components/form/form-text-field';
import { DeleteButton } from '@/components/ui/delete-button';
import { Row } from '@/components/ui/stack';
import { SwitchRow } from '@/components/ui/switch';
import { showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { useCatalogItemForm } from '../hooks/catalog-item-form.hook';

interface CatalogItemSheetProps {
  /** Without it the sheet adds an item. */
  item?: WithId<CatalogItem>;
  onCreated: () => void;
  onAddAnother: () => void;
  onClose: () => void;
}

export function CatalogItemSheet({ item, onCreated, onAddAnother, onClose }: CatalogItemSheetProps): ReactNode {
  const { t } = useTranslation('catalog');
  const { type } = useProject();
  const currencySymbol = useProjectFormatters()
    .formatMoney(0)
    .replace(/0\.0+|\s/g, '');
  const form = useCatalogItemForm(item, onCreated);
  const deletion = useOperation('deleteCatalogItem', { onSuccess: () => showToast({ message: t(`${type}.deleted`) }) });

  return (
    <FormSheet
      form={form}
      title={t(item ? `${type}.editTitle` : `${type}.newTitle`)}
      onAddAnother={item ? undefined : onAddAnother}
      onClose={onClose}
    >
      <FormTextField name="name" label={t('fields.name')} autoComplete="off" autoFocus={!item} />
      <Row gap="md" align="flex-start">
        <FormNumberField flex name="price" label={t('fields.price')} suffix={currencySymbol} />
        <FormTextField flex isOptional name="unit" label={t('fields.unit')} placeholder={t(`${type}.unitExamples`)} />
      </Row>
      {type === 'clinic' ? (
        <FormNumberField isInteger isOptional name="durationMin" label={t('fields.durationMin')} />
      ) : (
        <SwitchRow
          label={t('fields.soldByWeight')}
          description={t('fields.soldByWeightHint')}
          value={form.values.soldByWeight}
          onValueChange={(value) => form.setFieldValue('soldByWeight', value)}
        />
      )}
      <SwitchRow
        label={t(`${type}.available`)}
        description={t(`${type}.availableHint`)}
        value={form.values.available}
        onValueChange={(value) => form.setFieldValue('available', value)}
      />
      {item && form.conflict?.kind !== 'deleted' && (
        <DeleteButton
          label={t(`${type}.delete`)}
          confirmation={{ title: t(`${type}.deleteTitle`), message: t(`${type}.deleteMessage`) }}
          onDelete={() => deletion.mutateAsync({ catalogItemId: item.id, expectedRevision: getRevision(item) })}
          onClose={onClose}
        />
      )}
    </FormSheet>
  );
}
