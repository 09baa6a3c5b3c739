import { isIdleInWaiting, type Conversation, type WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useConversationSelection } from '../hooks/conversation-selection.hook';
import { useConversationTitle, useWaitingConversations } from '../hooks/conversation.hook';

function CustomerNotice({ conversation }: { conversation: WithId<Conversation> }): ReactNode {
  const { t } = useTranslation('conversations', { keyPrefix: 'waiting' });
  const { openConversation } = useConversationSelection();
  const isUrgent = conversation.handoverReason === 'urgent';
  return (
    <Notice
      variant="banner"
      tone={isUrgent ? 'danger' : 'warning'}
      icon={isUrgent ? 'warning' : 'time-outline'}
      title={useConversationTitle(conversation)}
      message={t(isUrgent ? 'nextUrgent' : 'next')}
      action={{ label: t('openNext'), onPress: () => openConversation(conversation.id) }}
    />
  );
}

/** Offers the customer who has waited longest, an urgent one first. */
export function NextWaitingNotice({ currentId }: { currentId: string }): ReactNode {
  const { data: conversations = [] } = useWaitingConversations();
  const candidates = conversations.filter((candidate) => candidate.id !== currentId && !isIdleInWaiting(candidate));
  const next = candidates.find(({ handoverReason }) => handoverReason === 'urgent') ?? candidates[0];
  return next && <CustomerNotice conversation={next} />;
}
