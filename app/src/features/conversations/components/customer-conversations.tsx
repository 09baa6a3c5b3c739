import { useNavigation } from '@react-navigation/native';
import { canAccessChannel, canReadAllConversations, CHANNEL_CAPABILITIES, reachesPhone } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { ChannelIcon } from '@/components/ui/channel-icon';
import { ListRow } from '@/components/ui/list-row';
import { QueryState } from '@/components/ui/query-state';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCustomerConversations } from '@/features/customers/hooks/customer.hook';
import type { CustomerSummary } from '@/features/customers/services/customer-summary';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useChannels } from '@/infrastructure/session/directory.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useMember } from '@/infrastructure/session/session.hook';
import { StartConversationSheet } from './start-conversation-sheet';

interface CustomerConversationsProps {
  customer: CustomerSummary;
  /** It is omitted, and so is the section if nothing else remains. */
  openConversationId?: string;
}

/** A customer's conversations, and the channels on which the member can write first. */
export function CustomerConversations({ customer, openConversationId }: CustomerConversationsProps): ReactNode {
  const { t } = useTranslation(['customers', 'common', 'conversations']);
  const { formatTimestamp } = useProjectFormatters();
  const navigation = useNavigation();
  const member = useMember();
  const query = useCustomerConversations(customer.id);
  const { data: channels = [] } = useChannels();
  const [templateChannelId, setTemplateChannelId] = useState<string | null>(null);
  const openConversation = (conversationId: string): void => navigation.navigate('Conversation', { conversationId });

  const conversations = query.data?.filter(({ id }) => id !== openConversationId) ?? [];
  const unusedChannels = channels.filter(
    ({ id, kind, connected }) =>
      customer.phone &&
      !customer.blocked &&
      connected &&
      CHANNEL_CAPABILITIES[kind].hasTemplates &&
      canAccessChannel(member, id) &&
      query.data?.every((conversation) => conversation.channelId !== id || !reachesPhone(conversation, customer.phone)),
  );
  const hasRows = conversations.length + unusedChannels.length > 0;
  if (openConversationId && !hasRows) return null;

  const emptyText = query.data?.length === 0 ? t('conversations.empty') : undefined;
  return (
    <Section
      title={t(openConversationId ? 'conversations.others' : 'conversations.title')}
      description={canReadAllConversations(member) ? emptyText : t('conversations.limited')}
    >
      <QueryState query={query}>
        {() =>
          hasRows && (
            <RowGroup>
              {conversations.map(({ id, channelKind, lastPreview, lastContentType, lastMessageAt }) => (
                <ListRow
                  key={id}
                  title={t(`common:channelKinds.${channelKind}`)}
                  subtitle={lastPreview || t(`conversations:contentTypes.${lastContentType}`)}
                  lineCount={1}
                  leading={<ChannelIcon kind={channelKind} size={22} />}
                  trailing={
                    <Text variant="caption" color="textMuted">
                      {formatTimestamp(lastMessageAt)}
                    </Text>
                  }
                  onPress={() => openConversation(id)}
                />
              ))}
              {unusedChannels.map(({ id, kind, name }) => (
                <ListRow
                  key={id}
                  title={t('conversations.start', { channel: t(`common:channelKinds.${kind}`) })}
                  titleColor="primary"
                  subtitle={name}
                  leading={<ChannelIcon kind={kind} size={22} />}
                  onPress={() => setTemplateChannelId(id)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryState>
      {templateChannelId && (
        <StartConversationSheet
          customer={customer}
          channelId={templateChannelId}
          onStarted={openConversation}
          onClose={() => setTemplateChannelId(null)}
        />
      )}
    </Section>
  );
}
