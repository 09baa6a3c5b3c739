import type { VisitsReport } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/stack';
import { isolateLtr } from '@/infrastructure/i18n/direction';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { ChangeBadge } from './change-badge';
import { FigureCard } from './figure-card';

export function VisitFigures({ report: { visits, noShowPercent } }: { report: VisitsReport }): ReactNode {
  const { t } = useTranslation('analytics');
  const { formatNumber } = useFormatters();
  const formatPercent = (percent: number | null): string =>
    percent === null ? '—' : isolateLtr(`${formatNumber(percent, { maximumFractionDigits: 1 })}%`);
  return (
    <Row gap="sm" align="stretch" wrap>
      <FigureCard
        icon="calendar-outline"
        tone="success"
        title={t('visits.title')}
        value={formatNumber(visits.current)}
        badge={<ChangeBadge changePercent={visits.changePercent} isIncreaseGood />}
        captions={[t('previous', { value: formatNumber(visits.previous) })]}
      />
      <FigureCard
        icon="person-remove-outline"
        tone="warning"
        title={t('visits.noShowRate')}
        value={formatPercent(noShowPercent.current)}
        captions={[t('previous', { value: formatPercent(noShowPercent.previous) })]}
      />
    </Row>
  );
}
