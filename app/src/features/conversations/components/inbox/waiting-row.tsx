import { isIdleInWaiting, MINUTE_MS } from '@tafaddal/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useElapsedMs } from '@/infrastructure/elapsed-time.hook';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { ConversationPreview } from './conversation-preview';
import { ConversationRowFrame, type ConversationRowProps } from './conversation-row-frame';
import { useStyles } from './conversation-row.styles';
import { ReplyWindowWarning } from './reply-window-warning';

const APPEARANCES = {
  answered: { icon: 'checkmark', color: 'textMuted' },
  waiting: { icon: 'time-outline', color: 'warning' },
  overdue: { icon: 'alert-circle', color: 'background' },
} as const;

export const WaitingRow = memo(function WaitingRow(props: ConversationRowProps): ReactNode {
  const { t } = useTranslation('conversations');
  const { formatDuration } = useFormatters();
  const styles = useStyles();
  const { conversation, isSelected } = props;
  const waitMs = useElapsedMs(conversation.waitingSince);
  const thresholdMs = useProject().waitThresholdMin * MINUTE_MS;
  const isAnswered = isIdleInWaiting(conversation);
  const isOverdue = !isAnswered && waitMs >= thresholdMs;
  const { icon, color } = isAnswered ? APPEARANCES.answered : APPEARANCES[isOverdue ? 'overdue' : 'waiting'];
  return (
    <View testID="waiting-row">
      <ConversationRowFrame
        {...props}
        titleColor={isOverdue ? 'danger' : undefined}
        time={
          <Row gap="xs" style={isOverdue && styles.overdueTimer}>
            <Icon name={icon} size={16} color={color} label={isOverdue ? t('waiting.overdue') : undefined} />
            <Text role={isAnswered ? undefined : 'timer'} variant="secondary" weight="semibold" color={color}>
              {isAnswered ? t('waiting.answered') : formatDuration(waitMs)}
            </Text>
          </Row>
        }
      >
        <Row gap="sm">
          <ConversationPreview conversation={conversation} showsQuestion={!isAnswered} />
          {conversation.handoverReason === 'urgent' && (
            <Badge tone="danger" icon="warning" label={t('waiting.urgent')} />
          )}
        </Row>
        {conversation.handoverReason && (
          <Row gap="xs">
            <Icon name="swap-horizontal" size={13} color="textMuted" />
            <Text variant="caption" color="textMuted">
              {t(`handoverReasons.${conversation.handoverReason}`)}
            </Text>
          </Row>
        )}
        {!isAnswered && <ReplyWindowWarning conversation={conversation} />}
      </ConversationRowFrame>
      {isOverdue && !isSelected && <View style={styles.overdueBar} />}
    </View>
  );
});
