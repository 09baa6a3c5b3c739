import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/empty-state';
import { deletePersistedQueries } from '../../infrastructure/storage/persisted-query-provider';

// Cached data can be the cause of the error. Drafts and queued sends are stored separately and remain.
async function restartApp(): Promise<void> {
  await deletePersistedQueries();
  await reloadAppAsync();
}

export function RecoveryScreen(): ReactNode {
  const { t } = useTranslation('navigation');
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('recovery.title')}
      message={t('recovery.message')}
      action={{ label: t('recovery.action'), onPress: restartApp }}
    />
  );
}
