import type { Conversation, WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useDismissFailuresAction } from '../hooks/delivery-failures.hook';

/** Explains the mark on the conversation's row if newer messages may have moved the failed one off the screen. */
export function EarlierFailureNotice({ conversation }: { conversation: WithId<Conversation> }): ReactNode {
  const { t } = useTranslation('conversations');
  const action = useDismissFailuresAction(conversation.id, (id) => id !== conversation.lastMessageId);
  return action && <Notice variant="banner" tone="danger" message={t('failures.earlier')} action={action} />;
}
