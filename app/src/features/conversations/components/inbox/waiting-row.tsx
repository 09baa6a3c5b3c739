import { MINUTE_MS } from '@tafaddal/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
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
  const isOverdue = waitMs >= useProject().waitThresholdMin * MINUTE_MS;
  const color = isOverdue ? 'danger' : 'warning';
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
          <Icon
            name={isOverdue ? 'alert-circle' : 'time-outline'}
            size={16}
            color={color}
            label={isOverdue ? t('waiting.overdue') : undefined}
          />
          <Text role="timer" variant="secondary" weight="semibold" color={color}>
            {formatDuration(waitMs)}
          </Text>
        </Row>
        <Row gap="sm">
          <ConversationPreview conversation={conversation} />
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
