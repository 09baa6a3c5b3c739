import {
  CHANNEL_CAPABILITIES,
  DAY_MS,
  getReplyWindowMs,
  isReplyWindowOpen,
  type Channel,
  type Conversation,
  type WithId,
} from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { useToastBelowHeader } from '@/components/ui/toast-placement.hook';
import type { ConversationAction } from '@/features/conversations/hooks/conversation-actions.hook';
import { useNoteMode } from '@/features/conversations/hooks/note-mode.hook';
import { BlockedNotice } from '@/features/customers/components/blocked-notice';
import { getConversationCustomer } from '@/features/customers/services/customer-summary';
import { useClockValue } from '@/infrastructure/elapsed-time.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useChannel } from '@/infrastructure/session/directory.hook';
import { createLazySheet } from '@/navigation/lazy-component';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { ChannelNotice } from '../channel-notice';
import { Composer } from './composer';
import type { QuickReplyState } from './composer-input';
import { useStyles } from './composer.styles';

const TemplateSheet = createLazySheet('TemplateSheet');

function ClosedWindowNotice({ conversation }: { conversation: WithId<Conversation> }): ReactNode {
  const { t } = useTranslation('conversations');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const channel = useChannel(conversation.channelId);
  const isExtended = getReplyWindowMs(conversation.channelKind, channel) !== DAY_MS;
  const closedTitleKey = isExtended ? 'composer.extendedWindowClosed' : 'composer.windowClosed';
  // A customer's imported messages are shown, but open no window.
  const unopenedTitleKey = channel?.historyImport ? 'composer.noMessageSinceImport' : 'composer.noCustomerMessage';
  const { hasTemplates } = CHANNEL_CAPABILITIES[conversation.channelKind];
  return (
    <>
      <Notice
        variant="banner"
        tone="warning"
        icon="hourglass-outline"
        title={t(conversation.lastCustomerMessageAt ? closedTitleKey : unopenedTitleKey)}
        message={t(hasTemplates ? 'composer.windowClosedTemplates' : 'composer.windowClosedWait')}
        action={hasTemplates ? { label: t('templates.choose'), onPress: () => setIsSheetOpen(true) } : undefined}
      />
      {isSheetOpen && <TemplateSheet conversation={conversation} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

interface ReplyAreaProps extends QuickReplyState {
  conversation: WithId<Conversation>;
  channel: WithId<Channel> | undefined;
  isWindowOpen: boolean;
  isNote: boolean;
}

function ReplyArea({ conversation, channel, isWindowOpen, isNote, ...quickReplyState }: ReplyAreaProps): ReactNode {
  const { id: conversationId, projectId, channelId, channelKind, customerName } = conversation;
  const composerProps = { ...quickReplyState, conversationId, projectId, channelId, channelKind, customerName };
  if (isNote) return <Composer key="note" {...composerProps} isNote />;
  if (conversation.isBlocked) return <BlockedNotice customer={getConversationCustomer(conversation)} />;
  if (channel && !channel.connected) return <ChannelNotice channel={channel} />;
  if (!isWindowOpen) return <ClosedWindowNotice conversation={conversation} />;
  return <Composer {...composerProps} />;
}

interface ConversationFooterProps {
  conversation: WithId<Conversation>;
  actions: ConversationAction[];
}

export function ConversationFooter({ conversation, actions }: ConversationFooterProps): ReactNode {
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  const channel = useChannel(conversation.channelId);
  const isWindowOpen = useClockValue((now) => isReplyWindowOpen(conversation, now, channel));
  const isWideLayout = useIsWideLayout();
  const [isQuickReplyOpen, setIsQuickReplyOpen] = useState(false);
  const [isNote, setIsNote] = useNoteMode(conversation);
  useToastBelowHeader();

  function toggleMode(mode: 'note' | 'quickReply'): void {
    setIsNote(mode === 'note' && !isNote);
    setIsQuickReplyOpen(mode === 'quickReply' && !isQuickReplyOpen);
  }

  return (
    <View style={styles.footer}>
      {channel?.connected && channel.lastError && <ChannelNotice channel={channel} />}
      <View style={styles.actions}>
        <ChipRow label={t('actions.shortcuts')}>
          {isWindowOpen && channel?.connected !== false && !conversation.isBlocked && (
            <Chip
              label={t('composer.quickReplies')}
              shortLabel={isWideLayout ? undefined : ''}
              icon="flash-outline"
              isSelected={isQuickReplyOpen}
              onPress={() => toggleMode('quickReply')}
            />
          )}
          <Chip
            label={t('notes.label')}
            shortLabel={isWideLayout || isNote || actions.length === 0 ? undefined : ''}
            icon="document-lock-outline"
            isSelected={isNote}
            onPress={() => toggleMode('note')}
          />
          {actions.map(({ label, chipLabel = label, icon, disabled, onPress }) => (
            <Chip key={label} label={chipLabel} icon={icon} disabled={disabled} onPress={onPress} />
          ))}
        </ChipRow>
      </View>
      <ReplyArea
        conversation={conversation}
        channel={channel}
        isWindowOpen={isWindowOpen}
        isNote={isNote}
        isQuickReplyOpen={isQuickReplyOpen}
        setIsQuickReplyOpen={setIsQuickReplyOpen}
      />
    </View>
  );
}
