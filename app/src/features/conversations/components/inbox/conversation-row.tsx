import type { Conversation, WithId } from '@tafaddal/domain';
import { memo, type ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { CountBadge } from '@/components/ui/count-badge';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useConversationTitle } from '@/features/conversations/hooks/conversation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { StatusBadge } from '../status-badge';
import { ConversationPreview } from './conversation-preview';

export interface ConversationRowProps {
  conversation: WithId<Conversation>;
  isSelected: boolean;
  onOpen: (conversationId: string) => void;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  isSelected,
  onOpen,
}: ConversationRowProps): ReactNode {
  const { t } = useTranslation('conversations');
  const { formatTimestamp } = useProjectFormatters();
  const title = useConversationTitle(conversation);
  const { unreadCount } = conversation;
  return (
    <ListRow
      testID="conversation-row"
      leading={<Avatar name={title} seed={conversation.customerId} channelKind={conversation.channelKind} />}
      isSelected={isSelected}
      onPress={() => onOpen(conversation.id)}
    >
      <Row gap="sm">
        <Text flex variant="label" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatTimestamp(conversation.lastMessageAt)}
        </Text>
      </Row>
      <Row gap="sm">
        <ConversationPreview conversation={conversation} />
        {unreadCount > 0 && <CountBadge count={unreadCount} label={t('inbox.unreadCount', { unreadCount })} />}
        <StatusBadge conversation={conversation} isCompact />
      </Row>
    </ListRow>
  );
});
