import { REGIONS } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { useFormField } from '@/components/form/form-field.hook';
import { SelectField } from '@/components/ui/select-field';
import { getDeviceTimezone } from '@/infrastructure/i18n/device-timezone';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useRegionLabels } from '../hooks/region-labels.hook';

// Hermes has no Intl.supportedValuesOf, so a phone offers REGIONS and its own timezone.
const TIMEZONES = [
  getDeviceTimezone(),
  ...REGIONS.map(({ timezone }) => timezone),
  ...(Intl.supportedValuesOf?.('timeZone') ?? []),
];
const CURRENCIES = REGIONS.map(({ currency }) => currency);

/** The `timezone` and `currency` fields of the enclosing form. */
export function RegionFields({ onTimezoneChange }: { onTimezoneChange?: (timezone: string) => void }): ReactNode {
  const { t } = useTranslation('projects');
  const { getTimezoneLabel, getCurrencyLabel } = useRegionLabels();
  const timezoneField = useFormField<string>('timezone');
  const currencyField = useFormField<string>('currency');
  const timezones = [...new Set([timezoneField.value, ...TIMEZONES])];
  const currencies = [...new Set([currencyField.value, ...CURRENCIES])];
  return (
    <>
      <SelectField
        {...timezoneField}
        label={t('fields.timezone')}
        options={timezones.map((value) => ({ value, label: getTimezoneLabel(value), keywords: value }))}
        onChange={onTimezoneChange ?? timezoneField.onChange}
      />
      <SelectField
        {...currencyField}
        label={t('fields.currency')}
        options={currencies.map((value) => ({ value, label: getCurrencyLabel(value), description: value }))}
      />
    </>
  );
}
