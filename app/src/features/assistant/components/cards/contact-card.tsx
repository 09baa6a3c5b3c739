import { useNavigation } from '@react-navigation/native';
import type { CustomerMatch } from '@tafaddal/domain';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast.store';
import { StandingNote } from '@/features/customers/components/standing-note';
import { useCustomerTitle, usePhoneLabel } from '@/features/customers/hooks/customer-labels.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { RecordCard, type ChoiceProps } from './record-card';

export function ContactCard({ contact, onChoose }: ChoiceProps & { contact: CustomerMatch }): ReactNode {
  const { t } = useTranslation(['customers', 'assistant']);
  const navigation = useNavigation();
  const { id, name, phone, note } = contact;
  const title = useCustomerTitle({ name, phone: null });
  const phoneLabel = usePhoneLabel(phone);
  const [conversationId] = contact.conversationIds;
  const actions = (
    <>
      {phone && (
        <IconButton
          icon="call-outline"
          color="primary"
          label={t('call')}
          onPress={() => openURL(`tel:${phone}`).catch(showErrorToast)}
        />
      )}
      {conversationId && (
        <IconButton
          icon="chatbubbles-outline"
          color="primary"
          label={t('openConversation')}
          onPress={() => navigation.navigate('Conversation', { conversationId })}
        />
      )}
    </>
  );
  return (
    <RecordCard
      title={title}
      leading={<Avatar name={name} seed={id} />}
      actions={actions}
      onOpen={() => navigation.navigate('Customer', { customerId: id })}
      onChoose={onChoose}
    >
      <Text variant="secondary" color={phone ? 'text' : 'textMuted'}>
        {phoneLabel ?? t('assistant:cards.noPhone')}
      </Text>
      <StandingNote note={note} variant="line" />
    </RecordCard>
  );
}
