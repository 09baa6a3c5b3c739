import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';

const UNIT_BYTES = { gigabytes: 2 ** 30, megabytes: 2 ** 20, kilobytes: 2 ** 10 };

export function useByteFormatter(): (byteCount: number) => string {
  const { t } = useTranslation('attachments');
  const { formatNumber } = useFormatters();
  return (byteCount) => {
    const unit = (['gigabytes', 'megabytes'] as const).find((name) => byteCount >= UNIT_BYTES[name]) ?? 'kilobytes';
    return t(`units.${unit}`, { amount: formatNumber(byteCount / UNIT_BYTES[unit], { maximumFractionDigits: 1 }) });
  };
}
