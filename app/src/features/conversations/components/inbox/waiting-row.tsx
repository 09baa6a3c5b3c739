import { isIdleInWaiting, MINUTE_MS } from '@tafaddal/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useConversationTitle } from '@/features/conversations/hooks/conversation.hook';
import { useElapsedMs } from '@/infrastructure/elapsed-time.hook';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { ConversationPreview } from './conversation-preview';
import type { ConversationRowProps } from './conversation-row';
import { useStyles } from './conversation-row.styles';

const APPEARANCES = {
  answered: { icon: 'checkmark', color: 'textMuted' },
  waiting: { icon: 'time-outline', color: 'warning' },
  overdue: { icon: 'alert-circle', color: 'danger' },
} as const;

export const WaitingRow = memo(function WaitingRow({
  conversation,
  isSelected,
  onOpen,
}: ConversationRowProps): ReactNode {
  const { t } = useTranslation('conversations');
  const { formatDuration } = useFormatters();
  const styles = useStyles();
  const title = useConversationTitle(conversation);
  const waitMs = useElapsedMs(conversation.waitingSince);
  const thresholdMs = useProject().waitThresholdMin * MINUTE_MS;
  const isAnswered = isIdleInWaiting(conversation);
  const isOverdue = !isAnswered && waitMs >= thresholdMs;
  const { icon, color } = isAnswered ? APPEARANCES.answered : APPEARANCES[isOverdue ? 'overdue' : 'waiting'];
  return (
    <View testID="waiting-row" style={isOverdue && styles.overdue}>
      <ListRow
        leading={<Avatar name={title} seed={conversation.customerId} channelKind={conversation.channelKind} />}
        isSelected={isSelected}
        onPress={() => onOpen(conversation.id)}
      >
        <Row gap="xs">
          <Text flex variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Icon name={icon} size={16} color={color} label={isOverdue ? t('waiting.overdue') : undefined} />
          <Text role={isAnswered ? undefined : 'timer'} variant="secondary" weight="semibold" color={color}>
            {isAnswered ? t('waiting.answered') : formatDuration(waitMs)}
          </Text>
        </Row>
        <Row gap="sm">
          <ConversationPreview conversation={conversation} />
          {conversation.handoverReason === 'urgent' && (
            <Badge tone="danger" icon="warning" label={t('waiting.urgent')} />
          )}
        </Row>
        {conversation.handoverReason && (
          <Row gap="xs">
            <Icon name="swap-horizontal" size={13} color={color} />
            <Text variant="caption" color={color}>
              {t(`handoverReasons.${conversation.handoverReason}`)}
            </Text>
          </Row>
        )}
      </ListRow>
    </View>
  );
});
