import { getAiLimitResetTime } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Meter } from '@/components/ui/meter';
import { QueryState } from '@/components/ui/query-state';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useOperationQuery } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useProject } from '@/infrastructure/session/session.hook';

/** Without `requestCount` it has the same height, so that nothing moves when the count arrives. */
function UsageMeter({ requestCount }: { requestCount?: number }): ReactNode {
  const { t } = useTranslation(['consent', 'common']);
  const { formatNumber, formatTime } = useProjectFormatters();
  const limit = useProject().limits.aiRequestsPerDay;
  const isExhausted = requestCount !== undefined && requestCount >= limit;
  return (
    <>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="label">{t('usage.title')}</Text>
        <Text color="textMuted">
          {requestCount === undefined
            ? t('common:states.loading')
            : t('usage.count', { used: formatNumber(requestCount), limit: formatNumber(limit) })}
        </Text>
      </Row>
      <Meter value={requestCount ?? 0} limit={limit} tone="assistant" />
      <Text variant="secondary" color={isExhausted ? 'warning' : 'textMuted'}>
        {t(isExhausted ? 'usage.exhausted' : 'usage.hint', { time: formatTime(getAiLimitResetTime(new Date())) })}
      </Text>
    </>
  );
}

export function UsageCard(): ReactNode {
  return (
    <Card>
      <QueryState query={useOperationQuery('getAiUsage', {})} loadingState={<UsageMeter />}>
        {({ requestCountToday }) => <UsageMeter requestCount={requestCountToday} />}
      </QueryState>
    </Card>
  );
}
