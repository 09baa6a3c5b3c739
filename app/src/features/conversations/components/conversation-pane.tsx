import { useNavigation } from '@react-navigation/native';
import { PROJECT_RECORD_KINDS, type Conversation, type WithId } from '@tafaddal/domain';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionMenu } from '@/components/ui/action-menu';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { StandingNote } from '@/features/customers/components/standing-note';
import { usePhoneLabel } from '@/features/customers/hooks/customer-labels.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useHasAccess, useProject } from '@/infrastructure/session/session.hook';
import { createLazyComponent, createLazySheet } from '@/navigation/lazy-component';
import { useDistinguishingChannelName } from '../hooks/channel-name.hook';
import { useConversationActions, type ConversationOverlay } from '../hooks/conversation-actions.hook';
import { useConversationTitle } from '../hooks/conversation.hook';
import { useCustomerPanel } from '../hooks/customer-panel.hook';
import { useMarkRead } from '../hooks/mark-read.hook';
import { SeenSequenceContext, useSeenSequence } from '../hooks/seen-sequence.hook';
import { AssigneePicker } from './assignee-picker';
import { ConversationFooter } from './composer/conversation-footer';
import { useStyles } from './conversation-layout.styles';
import { CustomerPanel } from './customer-panel';
import { EarlierFailureNotice } from './earlier-failure-notice';
import { MessageList } from './messages/message-list';
import { NextWaitingNotice } from './next-waiting-notice';
import { StatusBadge } from './status-badge';

const AppointmentSheet = createLazySheet('AppointmentSheet');
const OrderSheet = createLazySheet('OrderSheet');
const ConversationDraft = createLazyComponent('ConversationDraft', () => null, {
  startsImport: ({ conversation }) => Boolean(conversation.draftId),
});
const PinnedRecord = createLazyComponent('PinnedRecord', () => null, { startsImport: () => false });

interface ConversationPaneProps {
  conversation: WithId<Conversation>;
  onBack?: () => void;
}

export const ConversationPane = memo(function ConversationPane({
  conversation,
  onBack,
}: ConversationPaneProps): ReactNode {
  const { customerId, customerName, customerPhone, channelKind } = conversation;
  const { t } = useTranslation(['conversations', 'common']);
  const styles = useStyles();
  const title = useConversationTitle(conversation);
  const phoneLabel = usePhoneLabel(customerName ? customerPhone : null);
  const channelName = useDistinguishingChannelName(conversation.channelId);
  const [overlay, setOverlay] = useState<ConversationOverlay | 'menu' | null>(null);
  const [seenSequence, setSeenSequence] = useSeenSequence(conversation);
  const actions = useConversationActions(conversation, seenSequence, setOverlay);
  const customerPanel = useCustomerPanel();
  const navigation = useNavigation();
  const openCustomer = (): void => navigation.navigate('Customer', { customerId });
  const canReadRecords = useHasAccess(PROJECT_RECORD_KINDS[useProject().type]);
  const closeOverlay = (): void => setOverlay(null);
  const recordSheetProps = { customer: { id: customerId, name: title }, conversationId: conversation.id };
  useMarkRead(conversation, seenSequence);

  const header = (
    <ScreenHeader
      variant="compact"
      title={title}
      subtitle={channelName ?? phoneLabel ?? t(`common:channelKinds.${channelKind}`)}
      leading={<Avatar name={title} seed={customerId} channelKind={channelKind} />}
      onSubtitlePress={openCustomer}
      subtitleLabel={t('actions.openCustomer')}
      hasChevron={false}
      onBack={onBack}
      actions={
        <>
          <StatusBadge conversation={conversation} isCompact={onBack !== undefined} />
          <IconButton icon="ellipsis-vertical" label={t('actions.menu')} onPress={() => setOverlay('menu')} />
        </>
      }
    />
  );

  return (
    <View testID="conversation" style={styles.panes}>
      <Screen layout="fill" header={header} hasOfflineBanner={onBack !== undefined}>
        {canReadRecords && <PinnedRecord customerId={customerId} />}
        {customerPanel.placement !== 'docked' && (
          <StandingNote note={conversation.customerNote} variant="banner" onPress={openCustomer} />
        )}
        <EarlierFailureNotice conversation={conversation} />
        <View style={styles.messagesPane}>
          <SeenSequenceContext value={seenSequence}>
            <MessageList conversation={conversation} seenSequence={seenSequence} onSeen={setSeenSequence} />
          </SeenSequenceContext>
        </View>
        {canReadRecords && <ConversationDraft conversation={conversation} seenSequence={seenSequence} />}
        {conversation.status === 'closed' && <NextWaitingNotice currentId={conversation.id} />}
        <SeenSequenceContext value={seenSequence}>
          <ConversationFooter conversation={conversation} actions={actions.filter((action) => !action.isMenuOnly)} />
        </SeenSequenceContext>
      </Screen>
      <CustomerPanel conversation={conversation} placement={customerPanel.placement} onClose={customerPanel.close} />
      {overlay === 'menu' && (
        <ActionMenu
          title={t('actions.menu')}
          actions={[
            { label: t('actions.customerDetails'), icon: 'id-card-outline', onPress: customerPanel.open },
            ...actions,
          ]}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'assignee' && <AssigneePicker conversation={conversation} onClose={closeOverlay} />}
      {overlay === 'order' && <OrderSheet {...recordSheetProps} onClose={closeOverlay} />}
      {overlay === 'appointment' && <AppointmentSheet {...recordSheetProps} onClose={closeOverlay} />}
    </View>
  );
});
