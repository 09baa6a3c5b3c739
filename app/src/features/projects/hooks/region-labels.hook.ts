import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

interface RegionLabels {
  getTimezoneLabel: (timezone: string) => string;
  getCurrencyLabel: (currency: string) => string;
}

export function useRegionLabels(): RegionLabels {
  const { t } = useTranslation('projects');
  const { formatNumber } = useFormatters();
  const timezoneLabels: Record<string, string> = t('timezones', { returnObjects: true });
  return {
    getTimezoneLabel: (timezone) =>
      timezoneLabels[timezone] ?? timezone.replaceAll('_', ' ').split('/').reverse().join(', '),
    // Hermes has no Intl.DisplayNames, so the name is taken from a formatted amount.
    getCurrencyLabel: (currency) =>
      formatNumber(1, { style: 'currency', currency, currencyDisplay: 'name', minimumFractionDigits: 0 })
        .replace('1', '')
        .trim(),
  };
}
