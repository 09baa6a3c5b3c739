import { BUSINESS_INFO_SOURCE_ID, isolateText, type OperationOutput } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectScope } from '@/infrastructure/session/session.hook';
import { getFaqEntriesQuery } from '../services/faq.service';
import { useStyles } from './preview-result.styles';

interface PreviewResultProps {
  result: OperationOutput<'previewAssistantReply'>;
  onAddAnswer: () => void;
}

export function PreviewResult({ result, onAddAnswer }: PreviewResultProps): ReactNode {
  const { t } = useTranslation('knowledge');
  const styles = useStyles();
  const { data: entries } = useLiveQuery(getFaqEntriesQuery(useProjectScope()));
  const { reply, handoverReason, sourceFaqIds } = result;

  const needsAnswer = handoverReason === 'no_answer';
  const handoverNotice = handoverReason && (
    <Notice
      tone="warning"
      icon="swap-horizontal"
      title={t('preview.handover')}
      message={t(`preview.reasons.${handoverReason}`, { defaultValue: t('preview.reasons.needs_person') })}
      action={needsAnswer ? { label: t('preview.addAnswer'), icon: 'add', onPress: onAddAnswer } : undefined}
    />
  );
  if (!reply) return handoverNotice;

  const sourceNames = sourceFaqIds.flatMap((sourceId) =>
    sourceId === BUSINESS_INFO_SOURCE_ID
      ? t('preview.businessInfo')
      : (entries?.find(({ id }) => id === sourceId)?.question ?? []),
  );
  return (
    <Column gap="xs" role="status">
      <Column padding="md" style={styles.bubble}>
        <Row gap="xs">
          <Icon name="sparkles" size={14} color="assistant" />
          <Text variant="secondary" weight="semibold" color="assistant">
            {t('preview.assistant')}
          </Text>
        </Row>
        <Text direction="rtl" selectable>
          {reply}
        </Text>
      </Column>
      {sourceNames.map((sourceName, index) => (
        <Text key={index} variant="caption" color="textMuted" numberOfLines={2}>
          {t('preview.source', { source: isolateText(sourceName) })}
        </Text>
      ))}
      {handoverNotice}
    </Column>
  );
}
