import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsOnline } from '@/infrastructure/network/online.hook';
import { deletePersistedQueries } from '@/infrastructure/storage/persisted-query-provider';

// Cached data can be the cause of the error. Drafts and queued sends are stored separately and remain.
async function restartApp(): Promise<void> {
  await deletePersistedQueries();
  await reloadAppAsync();
}

export function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['navigation', 'common']);
  // Offline, a restart would delete the only copy of the lists.
  const canRestart = useIsOnline();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('recovery.title')}
      message={t('recovery.message')}
      action={{ label: t('common:actions.retry'), icon: 'refresh', onPress: onRetry }}
    >
      {canRestart && <Button variant="secondary" label={t('recovery.action')} onPress={restartApp} />}
    </EmptyState>
  );
}
