import { METRICS, type AnalyticsReport, type Metric } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/stack';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { ChangeBadge } from './change-badge';
import { FigureCard } from './figure-card';
import { METRIC_APPEARANCE } from './metric-appearance';

interface MetricCardsProps {
  report: AnalyticsReport;
  selectedMetric: Metric;
  onSelect: (metric: Metric) => void;
}

export function MetricCards({ report, selectedMetric, onSelect }: MetricCardsProps): ReactNode {
  const { t } = useTranslation('analytics');
  const { formatNumber } = useFormatters();
  const withStaffCount = report.days.reduce((sum, day) => sum + day.assistantResolvedWithStaff, 0);
  const split = t('resolvedSplit', {
    alone: formatNumber(report.assistantResolved.current - withStaffCount),
    withStaff: formatNumber(withStaffCount),
  });
  return (
    <Row role="radiogroup" aria-label={t('metricPicker')} gap="sm" align="stretch" wrap>
      {METRICS.map((metric) => {
        const { current, previous, changePercent } = report[metric];
        const { isIncreaseGood, ...appearance } = METRIC_APPEARANCE[metric];
        const hasSplit = metric === 'assistantResolved' && current > 0;
        return (
          <FigureCard
            key={metric}
            {...appearance}
            title={t(`metrics.${metric}`)}
            value={formatNumber(current)}
            badge={<ChangeBadge changePercent={changePercent} isIncreaseGood={isIncreaseGood} />}
            captions={[t('previous', { value: formatNumber(previous) }), ...(hasSplit ? [split] : [])]}
            isSelected={metric === selectedMetric}
            onPress={() => onSelect(metric)}
          />
        );
      })}
    </Row>
  );
}
