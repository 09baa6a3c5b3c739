import { getUnresolvedFailureIds, isolateText, type Conversation, type WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useSendQueueStore } from '@/features/conversations/services/send-queue.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useMember } from '@/infrastructure/session/session.hook';
import { DELIVERY_APPEARANCE } from '../messages/message-appearance';

/** One line of the last message, or of the member's own message that is still in the send queue. */
export function ConversationPreview({ conversation }: { conversation: WithId<Conversation> }): ReactNode {
  const { t } = useTranslation('conversations');
  const userId = useMember().id;
  const pendingSend = useSendQueueStore(({ sends }) =>
    sends.findLast((send) => send.conversationId === conversation.id && send.state !== 'stored'),
  );
  const isFailed = pendingSend ? pendingSend.state === 'failed' : conversation.isLastMessageFailed;
  const hasFailedSend = useSendQueueStore(({ sends }) =>
    sends.some((send) => send.conversationId === conversation.id && send.state === 'failed'),
  );
  const hasFailure = hasFailedSend || getUnresolvedFailureIds(conversation).length > 0;
  const deliveryState = hasFailure ? 'failed' : 'queued';
  const textColor = conversation.unreadCount > 0 ? 'text' : 'textMuted';
  const text = pendingSend
    ? pendingSend.text || t('contentTypes.image')
    : conversation.lastPreview || t(`contentTypes.${conversation.lastContentType}`);
  const isOwnMessage = pendingSend !== undefined || conversation.lastSenderUserId === userId;

  return (
    <>
      {(pendingSend || hasFailure) && (
        <Icon {...DELIVERY_APPEARANCE[deliveryState]} size={15} label={t(`deliveryStates.${deliveryState}`)} />
      )}
      <Text flex variant="secondary" color={isFailed ? 'danger' : textColor} numberOfLines={1}>
        {isOwnMessage ? t('inbox.ownPreview', { text: isolateText(text) }) : text}
      </Text>
    </>
  );
}
