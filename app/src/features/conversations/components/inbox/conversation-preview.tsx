import { getMediaType, getUnresolvedFailureIds, type Conversation, type WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getGivenName } from '@/features/conversations/services/given-name';
import { useSendQueueStore } from '@/features/conversations/services/send-queue.store';
import { useDirection } from '@/infrastructure/i18n/locale.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStaffNames } from '@/infrastructure/session/directory.hook';
import { useMember } from '@/infrastructure/session/session.hook';
import { DELIVERY_APPEARANCE } from '../messages/message-appearance';
import { useStyles } from './conversation-row.styles';

/** Its own element, so that the message keeps its own direction and is truncated at its end. */
function SenderPrefix({ conversation, isPending }: { conversation: Conversation; isPending: boolean }): ReactNode {
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  const { lastSender, lastSenderUserId } = conversation;
  const isOwnMessage = useMember().id === lastSenderUserId || isPending;
  const staffName = useStaffNames().get(lastSenderUserId ?? '');
  const direction = useDirection();
  const isAssistant = !isOwnMessage && lastSender === 'assistant';
  const senderName = staffName ? getGivenName(staffName) : t(isAssistant ? 'statuses.bot' : 'messages.employee');
  return (
    <Text
      variant="secondary"
      color={isAssistant ? 'assistant' : 'textMuted'}
      direction={direction}
      numberOfLines={1}
      style={styles.senderName}
    >
      {`${isOwnMessage ? t('inbox.ownSender') : senderName}:`}
    </Text>
  );
}

interface ConversationPreviewProps {
  conversation: WithId<Conversation>;
  /** Prefers the customer's newest message to a reply that followed it. */
  showsQuestion?: boolean;
}

/** One line of the last message, or of the member's own message that is still in the send queue. */
export function ConversationPreview({ conversation, showsQuestion }: ConversationPreviewProps): ReactNode {
  const { t } = useTranslation('conversations');
  const question = showsQuestion ? conversation.lastCustomerMessage : undefined;
  const pendingSend = useSendQueueStore(({ sends }) =>
    sends.findLast((send) => send.conversationId === conversation.id && send.state !== 'stored' && !send.isNote),
  );
  const isFailed = pendingSend ? pendingSend.state === 'failed' : conversation.isLastMessageFailed;
  const hasFailedSend = useSendQueueStore(({ sends }) =>
    sends.some((send) => send.conversationId === conversation.id && send.state === 'failed'),
  );
  const hasFailure = hasFailedSend || getUnresolvedFailureIds(conversation).length > 0;
  const deliveryState = hasFailure ? 'failed' : 'queued';
  const textColor = conversation.unreadCount > 0 ? 'text' : 'textMuted';
  const { preview, contentType } = question ?? {
    preview: conversation.lastPreview,
    contentType: conversation.lastContentType,
  };
  const pendingFile = pendingSend?.files[0];
  const text =
    (pendingSend?.text ?? preview) || t(`contentTypes.${pendingFile ? getMediaType(pendingFile.mime) : contentType}`);
  const isReply = pendingSend !== undefined || (!question && conversation.lastSender !== 'customer');

  return (
    <>
      {(pendingSend || hasFailure) && (
        <Icon {...DELIVERY_APPEARANCE[deliveryState]} size={15} label={t(`deliveryStates.${deliveryState}`)} />
      )}
      {isReply && <SenderPrefix conversation={conversation} isPending={pendingSend !== undefined} />}
      <Text flex variant="secondary" color={isReply && isFailed ? 'danger' : textColor} numberOfLines={1}>
        {text}
      </Text>
    </>
  );
}
