import type { ReactNode } from 'react';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsOnline } from '@/infrastructure/network/online.hook';
import { EmptyState } from './empty-state';
import { ErrorState } from './error-state';
import { LoadingState } from './loading-state';

/** The part of a React Query result that determines what a screen shows. */
export interface QueryResult<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  loadingState?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the data if there is any, cached data included, and the offline, error or loading state otherwise. */
export function QueryState<Data>({
  query,
  loadingState = <LoadingState />,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('states.offline')}
        message={t('states.offlineHint')}
      />
    );
  }
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return loadingState;
}
