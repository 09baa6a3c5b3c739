import { useNavigation } from '@react-navigation/native';
import type { Conversation, WithId } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { ConversationPreview } from '@/features/conversations/components/inbox/conversation-preview';
import { StatusBadge } from '@/features/conversations/components/status-badge';
import { useCustomerTitle } from '@/features/customers/hooks/customer-labels.hook';
import { useElapsedMs } from '@/infrastructure/elapsed-time.hook';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { RecordCard, type ChoiceProps } from './record-card';

function WaitDuration({ waitingSince }: { waitingSince: Date }): ReactNode {
  const { t } = useTranslation('assistant');
  const duration = useFormatters().formatDuration(useElapsedMs(waitingSince));
  return (
    <Text role="timer" variant="caption" color="warning">
      {t('cards.waitDuration', { duration })}
    </Text>
  );
}

export function ConversationCard({
  conversation,
  onChoose,
}: ChoiceProps & { conversation: WithId<Conversation> }): ReactNode {
  const { id, customerId, customerName, customerPhone, channelKind, status, waitingSince } = conversation;
  const navigation = useNavigation();
  const title = useCustomerTitle({ name: customerName, phone: customerPhone, channelKind });
  return (
    <RecordCard
      title={title}
      leading={<Avatar name={title} seed={customerId} channelKind={channelKind} />}
      badge={<StatusBadge conversation={conversation} isCompact />}
      onOpen={() => navigation.navigate('Conversation', { conversationId: id })}
      onChoose={onChoose}
    >
      <Row gap="sm">
        <ConversationPreview conversation={conversation} />
      </Row>
      {status === 'waiting' && waitingSince && <WaitDuration waitingSince={waitingSince} />}
    </RecordCard>
  );
}
