import { isIdleInWaiting, MINUTE_MS } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { TabHeader } from '@/navigation/components/tab-header';
import { ConversationSplitView } from '../components/conversation-split-view';
import { AnsweredConversationsNotice } from '../components/inbox/answered-conversations-notice';
import { BulkSelectionButton } from '../components/inbox/bulk-selection-button';
import { ConversationList } from '../components/inbox/conversation-list';
import { WaitingRow } from '../components/inbox/waiting-row';
import { RefusedSendNotice } from '../components/refused-send-notice';
import { useBulkSelection } from '../hooks/bulk-selection.hook';
import { useWaitingConversations } from '../hooks/conversation.hook';

export function WaitingScreen(): ReactNode {
  const { t } = useTranslation(['conversations', 'navigation']);
  const threshold = useFormatters().formatDuration(useProject().waitThresholdMin * MINUTE_MS);
  const waiting = useWaitingConversations();
  const bulkSelection = useBulkSelection();
  const header = (
    <TabHeader title={t('navigation:titles.Waiting')} actions={<BulkSelectionButton selection={bulkSelection} />} />
  );
  return (
    <ConversationSplitView>
      <Screen layout="fill" header={header}>
        <RefusedSendNotice />
        {Boolean(waiting.data?.length) && <Notice variant="banner" message={t('waiting.hint', { threshold })} />}
        {waiting.data?.some(isIdleInWaiting) && <AnsweredConversationsNotice />}
        <ConversationList
          query={waiting}
          bulkSelection={bulkSelection}
          RowComponent={WaitingRow}
          emptyState={
            <EmptyState
              icon="checkmark-done"
              tone="success"
              title={t('waiting.emptyTitle')}
              message={t('waiting.emptyMessage')}
            />
          }
        />
      </Screen>
    </ConversationSplitView>
  );
}
