import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useIsOnline } from '@/infrastructure/network/online.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';

/** Gives the time of the oldest report that is shown although it could not be refreshed. */
export function StaleReportNotice({ queries }: { queries: UseQueryResult[] }): ReactNode {
  const { t } = useTranslation(['analytics', 'common']);
  const { formatDateTime } = useProjectFormatters();
  const isOnline = useIsOnline();
  const staleQueries = queries.filter(
    ({ data, isError, failureCount }) => data !== undefined && (isError || failureCount > 0 || !isOnline),
  );
  if (staleQueries.length === 0) return null;
  const updatedAt = new Date(Math.min(...staleQueries.map(({ dataUpdatedAt }) => dataUpdatedAt)));
  return (
    <Notice
      tone="warning"
      message={t('stale', { time: formatDateTime(updatedAt) })}
      action={{
        label: t('common:actions.retry'),
        onPress: () => Promise.all(staleQueries.map((query) => query.refetch())),
      }}
    />
  );
}
