import { hasUnansweredMessage } from '@tafaddal/domain';
import { memo, type ReactNode } from 'react';
import { CountBadge } from '@/components/ui/count-badge';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { StatusBadge } from '../status-badge';
import { ConversationPreview } from './conversation-preview';
import { ConversationRowFrame, type ConversationRowProps } from './conversation-row-frame';

export const ConversationRow = memo(function ConversationRow(props: ConversationRowProps): ReactNode {
  const { t } = useTranslation('conversations');
  const { formatTimestamp } = useProjectFormatters();
  const { conversation } = props;
  // Release 1 kept `unreadCount` after the assistant's answer.
  const isAnsweredByAssistant = conversation.status === 'bot' && !hasUnansweredMessage(conversation);
  const unreadCount = isAnsweredByAssistant ? 0 : conversation.unreadCount;
  return (
    <ConversationRowFrame
      {...props}
      testID="conversation-row"
      time={
        <Text variant="caption" color="textMuted">
          {formatTimestamp(conversation.lastMessageAt)}
        </Text>
      }
    >
      <Row gap="sm">
        <ConversationPreview conversation={conversation} />
        {unreadCount > 0 && <CountBadge count={unreadCount} label={t('inbox.unreadCount', { unreadCount })} />}
        <StatusBadge conversation={conversation} isCompact />
      </Row>
    </ConversationRowFrame>
  );
});
