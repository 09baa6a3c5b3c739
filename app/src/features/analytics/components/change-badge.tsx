import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { isolateLtr } from '@/infrastructure/i18n/direction';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';

interface ChangeBadgeProps {
  changePercent: number | null;
  isIncreaseGood: boolean;
}

export function ChangeBadge({ changePercent, isIncreaseGood }: ChangeBadgeProps): ReactNode {
  const { formatNumber } = useFormatters();
  if (changePercent === null) return <Badge label="—" />;
  if (changePercent === 0) return <Badge label={isolateLtr('0%')} />;
  const isIncrease = changePercent > 0;
  const magnitude = formatNumber(Math.abs(changePercent), { maximumFractionDigits: 1 });
  return (
    <Badge
      label={isolateLtr(`${isIncrease ? '+' : '−'}${magnitude}%`)}
      icon={isIncrease ? 'arrow-up' : 'arrow-down'}
      tone={isIncrease === isIncreaseGood ? 'success' : 'warning'}
    />
  );
}
