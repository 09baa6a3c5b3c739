import type { TemplateStatus } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryState } from '@/components/ui/query-state';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useOperationQuery } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import type { Tone } from '@/theme/theme';

const STATUS_APPEARANCE: Record<TemplateStatus, { icon: IconName; tone: Tone }> = {
  approved: { icon: 'checkmark', tone: 'success' },
  pending: { icon: 'hourglass-outline', tone: 'neutral' },
  rejected: { icon: 'close-circle-outline', tone: 'danger' },
  paused: { icon: 'alert-circle-outline', tone: 'danger' },
  missing: { icon: 'alert-circle-outline', tone: 'danger' },
};

export function TemplateStatuses({ channelId, channelName }: { channelId: string; channelName?: string }): ReactNode {
  const { t } = useTranslation('notices', { keyPrefix: 'templates' });
  const query = useOperationQuery('syncNoticeTemplates', { channelId });
  return (
    <Section title={[t('title'), channelName].filter(Boolean).join(' · ')} description={t('description')}>
      <QueryState query={query}>
        {({ templates }) => (
          <>
            <RowGroup>
              {templates.map(({ kind, status }) => (
                <ListRow key={kind} testID="notice-template">
                  <Row gap="xs" justify="space-between" wrap>
                    <Text variant="label">{t(`kinds.${kind}`)}</Text>
                    <Badge label={t(`statuses.${status}`)} {...STATUS_APPEARANCE[status]} />
                  </Row>
                </ListRow>
              ))}
            </RowGroup>
            {templates.some(({ status }) => STATUS_APPEARANCE[status].tone === 'danger') && (
              <Notice message={t('problem')} />
            )}
          </>
        )}
      </QueryState>
    </Section>
  );
}
