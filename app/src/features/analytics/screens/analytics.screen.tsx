import { useNavigation } from '@react-navigation/native';
import { METRICS, type Metric } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { Row } from '@/components/ui/stack';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { TabHeader } from '@/navigation/components/tab-header';
import { DailyChartCard } from '../components/daily-chart-card';
import { MetricCard } from '../components/metric-card';
import { PeriodPicker } from '../components/period-picker';
import { useReport } from '../hooks/report.hook';

export function AnalyticsScreen(): ReactNode {
  const { t } = useTranslation('analytics');
  const navigation = useNavigation();
  const query = useReport('getAnalytics');
  const [selectedMetric, setSelectedMetric] = useState<Metric>('conversations');
  return (
    <Screen width="wide" header={<TabHeader title={t('title')} />}>
      <PeriodPicker />
      <QueryState query={query}>
        {(report) => (
          <>
            <Row role="radiogroup" aria-label={t('metricPicker')} gap="md" align="stretch" wrap>
              {METRICS.map((metric) => (
                <MetricCard
                  key={metric}
                  metric={metric}
                  comparison={report[metric]}
                  isSelected={metric === selectedMetric}
                  onPress={() => setSelectedMetric(metric)}
                />
              ))}
            </Row>
            <DailyChartCard days={report.days} metric={selectedMetric} />
            <RowGroup>
              <ListRow
                title={t('performance.title')}
                subtitle={t('performance.description')}
                leading={<IconTile icon="people-outline" />}
                hasChevron
                onPress={() => navigation.navigate('Performance')}
              />
            </RowGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
