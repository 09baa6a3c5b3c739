import { SECOND_MS } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { QueryState } from '@/components/ui/query-state';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { useOperationQuery } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import type { StackScreenProps } from '@/navigation/routes';
import { OldFilesRow } from '../components/old-files-row';
import { StorageUsageCard } from '../components/storage-usage-card';

const PROGRESS_INTERVAL_MS = 3 * SECOND_MS;

export function StorageScreen({ navigation }: StackScreenProps<'Storage'>): ReactNode {
  const { t } = useTranslation(['attachments', 'navigation']);
  const query = useOperationQuery(
    'getStorageUsage',
    {},
    { staleTime: 0, refetchInterval: ({ state }) => state.data?.isDeleting && PROGRESS_INTERVAL_MS },
  );
  return (
    <Screen header={<ScreenHeader title={t('navigation:titles.Storage')} onBack={navigation.goBack} />}>
      <QueryState query={query}>
        {({ oldFiles, isDeleting, ...usage }) => (
          <>
            <StorageUsageCard usage={usage} />
            <Section title={t('oldFiles.title')} description={t('oldFiles.description')}>
              <RowGroup>
                {oldFiles.map((totals) => (
                  <OldFilesRow
                    key={totals.olderThanDays}
                    {...totals}
                    disabled={isDeleting}
                    onDeletionStart={() => query.refetch()}
                  />
                ))}
              </RowGroup>
              {isDeleting && <Notice tone="primary" message={t('oldFiles.deleting')} />}
            </Section>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
