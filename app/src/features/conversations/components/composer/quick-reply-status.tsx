import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import type { QueryResult } from '@/components/ui/query-state';
import { Spinner } from '@/components/ui/spinner';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsOnline } from '@/infrastructure/network/online.hook';
import { useHasAccess } from '@/infrastructure/session/session.hook';

/** The loading, offline, error and empty states of the panel, each at the height of one line. */
export function QuickReplyStatus({
  query,
  isFiltered,
}: {
  query: QueryResult<unknown>;
  isFiltered: boolean;
}): ReactNode {
  const { t } = useTranslation(['savedReplies', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canEdit = useHasAccess('settings');
  if (query.data) {
    if (isFiltered) return <Notice icon="search" message={t('panel.noMatch')} />;
    const action = canEdit ? { label: t('add'), onPress: () => navigation.navigate('SavedReplies') } : undefined;
    return <Notice icon="flash-outline" message={t(canEdit ? 'emptyMessage' : 'panel.askOwner')} action={action} />;
  }
  if (!isOnline) return <Notice icon="cloud-offline-outline" message={t('common:states.offlineHint')} />;
  if (!query.error) return <Spinner />;
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(query.error)}
      action={{ label: t('common:actions.retry'), onPress: () => query.refetch() }}
    />
  );
}
