import { isolateDigitGroups, isolateText, type OperationOutput } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { emphasizeLines } from '@/components/ui/emphasize-lines';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Paragraph } from '@/components/ui/paragraph';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStyles } from './preview-result.styles';

interface PreviewResultProps {
  result: OperationOutput<'previewAssistantReply'>;
  onAddAnswer: () => void;
}

export function PreviewResult({ result, onAddAnswer }: PreviewResultProps): ReactNode {
  const { t } = useTranslation('knowledge');
  const styles = useStyles();
  const { reply, handoverReason, sources = [], boldLines = [] } = result;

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

  const sourceTitles = sources.map(({ type, title }) => (type === 'hours' ? t('preview.hours') : isolateText(title)));
  return (
    <Column gap="sm" role="status">
      <Column padding="md" style={styles.bubble}>
        <Row gap="xs">
          <Icon name="sparkles" size={14} color="assistant" />
          <Text variant="secondary" weight="semibold" color="assistant">
            {t('preview.assistant')}
          </Text>
        </Row>
        <Paragraph selectable text={reply}>
          {emphasizeLines(isolateDigitGroups(reply), boldLines)}
        </Paragraph>
      </Column>
      {sourceTitles.length > 0 && (
        <Text variant="caption" color="textMuted">
          {t('preview.source', { source: sourceTitles.join(' · ') })}
        </Text>
      )}
      {handoverNotice}
    </Column>
  );
}
