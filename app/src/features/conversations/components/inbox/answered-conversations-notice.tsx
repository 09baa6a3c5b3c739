import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { useCloseConversations } from '@/features/conversations/hooks/close-conversations.hook';
import { getIdleWaitingQuery } from '@/features/conversations/services/conversations.service';
import { useLiveQuery } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useMember, useProjectScope } from '@/infrastructure/session/session.hook';

/** Offers to close the conversations that entered Waiting with nothing to answer. */
export function AnsweredConversationsNotice(): ReactNode {
  const { t } = useTranslation('conversations', { keyPrefix: 'waiting' });
  const { data: idleConversations = [] } = useLiveQuery(getIdleWaitingQuery(useProjectScope(), useMember()));
  const close = useCloseConversations();
  if (idleConversations.length === 0) return null;
  const conversations = idleConversations.map(({ id, inboundSequence }) => ({
    conversationId: id,
    lastSeenSequence: inboundSequence,
  }));
  return (
    <Notice
      variant="banner"
      tone="primary"
      icon="checkmark-done"
      message={t('answeredCount', { answeredCount: conversations.length })}
      action={{ label: t('closeAnswered'), isLoading: close.isPending, onPress: () => close.mutate({ conversations }) }}
    />
  );
}
