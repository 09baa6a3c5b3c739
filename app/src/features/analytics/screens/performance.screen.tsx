import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { ListScreen } from '@/components/ui/list-screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import type { StackScreenProps } from '@/navigation/routes';
import { EmployeePerformanceRow } from '../components/employee-performance-row';
import { PeriodPicker } from '../components/period-picker';
import { StaleReportNotice } from '../components/stale-report-notice';
import { useReport } from '../hooks/report.hook';

export function PerformanceScreen({ navigation }: StackScreenProps<'Performance'>): ReactNode {
  const { t } = useTranslation('analytics');
  const query = useReport('getPerformance');
  const { data, error, refetch } = query;
  return (
    <ListScreen
      header={<ScreenHeader title={t('performance.title')} onBack={navigation.goBack} />}
      toolbar={
        <>
          <PeriodPicker />
          <StaleReportNotice queries={[query]} />
        </>
      }
      query={{ data: data?.employees, error, refetch }}
      keyExtractor={({ userId }) => userId}
      renderItem={({ item }) => <EmployeePerformanceRow employee={item} />}
      emptyState={
        <EmptyState icon="people-outline" title={t('performance.emptyTitle')} message={t('performance.emptyMessage')} />
      }
    />
  );
}
