import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { ListScreen } from '@/components/ui/list-screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { usePagedLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectScope } from '@/infrastructure/session/session.hook';
import type { StackScreenProps } from '@/navigation/routes';
import { AiRequestRow } from '../components/ai-request-row';
import { getAiRequestsQuery } from '../services/ai-requests.service';

export function AiActivityScreen({ navigation }: StackScreenProps<'AiActivity'>): ReactNode {
  const { t } = useTranslation(['consent', 'navigation']);
  const requestsQuery = usePagedLiveQuery(getAiRequestsQuery(useProjectScope()));
  return (
    <ListScreen
      header={<ScreenHeader title={t('navigation:titles.AiActivity')} onBack={navigation.goBack} />}
      toolbar={
        <Text variant="secondary" color="textMuted">
          {t('activity.description')}
        </Text>
      }
      query={requestsQuery}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AiRequestRow request={item} />}
      onEndReached={requestsQuery.loadMore}
      isLoadingMore={requestsQuery.isLoadingMore}
      emptyState={
        <EmptyState
          icon="sparkles"
          tone="assistant"
          title={t('activity.emptyTitle')}
          message={t('activity.emptyMessage')}
          action={{ label: t('activity.openFaq'), onPress: () => navigation.navigate('Faq') }}
        />
      }
    />
  );
}
