import { findServiceDurationMin, MINUTE_MS, type CatalogItem } from '@tafaddal/domain';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useFocusOnError, useFormField, useSubmitOnEnter } from '@/components/form/form-field.hook';
import { FormNumberField, type NumberFieldValue } from '@/components/form/form-number-field';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { useCatalogItems } from '@/features/catalog/hooks/catalog-items.hook';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

const MAX_SUGGESTION_COUNT = 20;

/** The service as free text, with the catalog's matches below it. A catalog item sets the duration. */
export function ServiceFields(): ReactNode {
  const { t } = useTranslation('appointments');
  const { formatDuration, formatList } = useFormatters();
  const { setValues } = useFormikContext<{ service: string; durationMin: NumberFieldValue }>();
  const { value: service, error } = useFormField<string>('service');
  const inputRef = useFocusOnError('service');
  const submitProps = useSubmitOnEnter();
  const { data: items = [] } = useCatalogItems();
  const { data: matches = [] } = useCatalogItems(items.some(({ name }) => name === service) ? '' : service);
  const suggestions = matches.filter(({ available }) => available).slice(0, MAX_SUGGESTION_COUNT);

  function changeService(name: string, durationMin: number | null): void {
    void setValues((values) => ({ ...values, service: name, durationMin: durationMin ?? values.durationMin }));
  }

  const getLabel = ({ name, durationMin }: CatalogItem): string =>
    durationMin ? formatList([name, formatDuration(durationMin * MINUTE_MS)]) : name;

  return (
    <Column gap="xs">
      <Row gap="sm" align="flex-start">
        <TextField
          {...submitProps}
          flex
          ref={inputRef}
          label={t('service')}
          placeholder={t('form.servicePlaceholder')}
          autoComplete="off"
          value={service}
          error={error}
          onChangeText={(text) => changeService(text, findServiceDurationMin(items, text))}
        />
        <FormNumberField
          flex
          isInteger
          selectTextOnFocus
          name="durationMin"
          label={t('form.duration')}
          suffix={t('form.minutes')}
        />
      </Row>
      {suggestions.length > 0 && (
        <ChipRow label={t('form.catalog')}>
          {suggestions.map((item) => (
            <Chip
              key={item.id}
              label={getLabel(item)}
              shortLabel={item.name}
              isSelected={item.name === service}
              onPress={() => changeService(item.name, item.durationMin)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
