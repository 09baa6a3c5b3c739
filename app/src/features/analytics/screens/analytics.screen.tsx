import { useNavigation } from '@react-navigation/native';
import { canReadRecords, type RecordKind, type Metric, type ProjectType } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useMember, useProject } from '@/infrastructure/session/session.hook';
import { TabHeader } from '@/navigation/components/tab-header';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { DailyChartCard } from '../components/daily-chart-card';
import { ExportSheet } from '../components/export-sheet';
import { MetricCards } from '../components/metric-cards';
import { PeriodPicker } from '../components/period-picker';
import { SalesFigures } from '../components/sales-figures';
import { StaleReportNotice } from '../components/stale-report-notice';
import { VisitFigures } from '../components/visit-figures';
import { useReport } from '../hooks/report.hook';

const KINDS_BY_PROJECT_TYPE: Record<ProjectType, RecordKind[]> = {
  shop: ['orders', 'customers'],
  clinic: ['appointments', 'customers'],
};

export function AnalyticsScreen(): ReactNode {
  const { t } = useTranslation('analytics');
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const member = useMember();
  const kinds = KINDS_BY_PROJECT_TYPE[useProject().type].filter((kind) => canReadRecords(member, kind));
  const analytics = useReport('getAnalytics');
  const sales = useReport('getSales', kinds.includes('orders'));
  const visits = useReport('getVisits', kinds.includes('appointments'));
  const [selectedMetric, setSelectedMetric] = useState<Metric>('conversations');
  const [isExporting, setIsExporting] = useState(false);
  const Container = isWideLayout ? Row : Column;
  const exportButton = kinds.length > 0 && (
    <Button
      variant="secondary"
      size="compact"
      icon="download-outline"
      label={t('export.action')}
      onPress={() => setIsExporting(true)}
    />
  );

  return (
    <Screen width="wide" header={<TabHeader title={t('title')} actions={exportButton} />}>
      <PeriodPicker />
      <StaleReportNotice queries={[analytics, sales, visits].filter(({ isEnabled }) => isEnabled)} />
      <QueryState query={analytics}>
        {(report) => (
          <>
            <MetricCards report={report} selectedMetric={selectedMetric} onSelect={setSelectedMetric} />
            <RowGroup>
              <ListRow
                title={t('performance.title')}
                subtitle={t('performance.description')}
                leading={<IconTile icon="people-outline" />}
                hasChevron
                onPress={() => navigation.navigate('Performance')}
              />
            </RowGroup>
            <Container gap="lg" align="stretch">
              <Column flex={isWideLayout}>
                <DailyChartCard days={report.days} metric={selectedMetric} />
              </Column>
              {sales.isEnabled && (
                <Column flex={isWideLayout}>
                  <QueryState query={sales}>{(data) => <SalesFigures report={data} />}</QueryState>
                </Column>
              )}
              {visits.isEnabled && (
                <Column flex={isWideLayout}>
                  <QueryState query={visits}>{(data) => <VisitFigures report={data} />}</QueryState>
                </Column>
              )}
            </Container>
          </>
        )}
      </QueryState>
      {isExporting && <ExportSheet kinds={kinds} onClose={() => setIsExporting(false)} />}
    </Screen>
  );
}
