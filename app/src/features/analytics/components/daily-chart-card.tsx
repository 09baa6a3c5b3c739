import type { AnalyticsDay, LocalDate, Metric } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { TONES } from '@/theme/theme';
import { BarChart } from './bar-chart';
import { METRIC_APPEARANCE } from './metric-appearance';

export function DailyChartCard({ days, metric }: { days: AnalyticsDay[]; metric: Metric }): ReactNode {
  const { t } = useTranslation('analytics');
  const { formatLocalDate, formatNumber, formatList } = useFormatters();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const bars = days.map((day) => ({
    key: day.date,
    value: day[metric],
    label: formatLocalDate(day.date, 'dayMonth'),
    description: t('chart.dayValue', {
      date: formatLocalDate(day.date, 'weekdayDayMonth'),
      value: formatNumber(day[metric]),
    }),
  }));
  const selectedBar = bars.find(({ key }) => key === selectedDate);
  return (
    <Card>
      <Column>
        <Text role="heading" aria-level={2} variant="label">
          {t('chart.title', { metric: t(`metrics.${metric}`) })}
        </Text>
        <Text variant="secondary" color={selectedBar ? 'text' : 'textMuted'}>
          {selectedBar?.description ?? t('chart.range', { from: bars[0]?.label ?? '', to: bars.at(-1)?.label ?? '' })}
        </Text>
      </Column>
      {bars.some(({ value }) => value > 0) ? (
        <BarChart
          label={formatList(bars.map(({ description }) => description))}
          bars={bars}
          color={TONES[METRIC_APPEARANCE[metric].tone].foreground}
          selectedKey={selectedBar?.key ?? null}
          onSelect={setSelectedDate}
        />
      ) : (
        <Column padding="xxl">
          <Text color="textMuted" align="center">
            {t('chart.empty')}
          </Text>
        </Column>
      )}
    </Card>
  );
}
