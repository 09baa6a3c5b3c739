import { useEffect, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useConversation, useIsOutOfScope, useMessagesPrefetch } from '../hooks/conversation.hook';
import { ConversationPane } from './conversation-pane';
import { NextWaitingNotice } from './next-waiting-notice';
import { RefusedSendNotice } from './refused-send-notice';

interface ConversationViewProps {
  conversationId: string;
  /** Undefined beside the list on a wide screen. */
  onBack?: () => void;
}

/** Loads a conversation, and closes it when it leaves the member's inbox scope. */
export function ConversationView({ conversationId, onBack }: ConversationViewProps): ReactNode {
  const { t } = useTranslation(['conversations', 'navigation']);
  const isOutOfScope = useIsOutOfScope(conversationId);
  const query = useConversation(conversationId);
  const prefetchMessages = useMessagesPrefetch();
  const isLoading = query.data === undefined && query.isPending;
  // A link's messages would otherwise be requested only after its conversation has arrived.
  useEffect(() => {
    if (isLoading) prefetchMessages(conversationId);
  }, [isLoading, prefetchMessages, conversationId]);

  if (query.data && !isOutOfScope) {
    return <ConversationPane conversation={query.data} onBack={onBack} />;
  }

  return (
    <Screen
      layout="fill"
      hasOfflineBanner={false}
      header={onBack && <ScreenHeader variant="compact" title={t('navigation:titles.Conversation')} onBack={onBack} />}
    >
      {isOutOfScope && onBack && <RefusedSendNotice />}
      {isOutOfScope ? (
        <EmptyState icon="lock-closed-outline" title={t('outOfScope.title')} message={t('outOfScope.message')} />
      ) : (
        <QueryState query={query}>
          {() => <EmptyState icon="compass-outline" title={t('notFound.title')} message={t('notFound.message')} />}
        </QueryState>
      )}
      {isOutOfScope && <NextWaitingNotice currentId={conversationId} />}
    </Screen>
  );
}
