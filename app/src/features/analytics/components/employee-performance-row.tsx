import type { EmployeePerformance } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/list-row';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useWrappingColumnStyle } from '@/components/ui/word-wrap';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaff } from '@/infrastructure/session/directory.hook';

const MIN_FIGURE_WIDTH = 90;

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column flex style={useWrappingColumnStyle(MIN_FIGURE_WIDTH)}>
      <Text variant="heading" color="primary">
        {value}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Column>
  );
}

export function EmployeePerformanceRow({ employee }: { employee: EmployeePerformance }): ReactNode {
  const { t } = useTranslation('analytics');
  const { formatNumber, formatDuration } = useFormatters();
  const { userId, conversationCount, medianFirstResponseMs } = employee;
  const staff = useStaff().data?.find(({ id }) => id === userId);
  return (
    <ListRow
      title={staff?.displayName}
      subtitle={staff?.active === false ? t('performance.formerMember') : undefined}
      leading={<Avatar name={staff?.displayName ?? null} seed={userId} />}
      testID="performance-row"
    >
      <Row gap="md" align="flex-start" wrap>
        <Figure label={t('performance.conversations')} value={formatNumber(conversationCount)} />
        <Figure
          label={t('performance.medianFirstResponse')}
          value={medianFirstResponseMs === null ? '—' : formatDuration(medianFirstResponseMs)}
        />
      </Row>
    </ListRow>
  );
}
