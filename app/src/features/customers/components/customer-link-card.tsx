import { useNavigation, useRoute } from '@react-navigation/native';
import { isCustomerErased, type CustomerLink } from '@tafaddal/domain';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Pressable } from '@/components/ui/pressable';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useHasAccess } from '@/infrastructure/session/session.hook';
import type { TabScreenProps } from '@/navigation/routes';
import { useLinkedCustomerTitle, usePhoneLabel } from '../hooks/customer-labels.hook';
import { useCustomerDocument } from '../hooks/customer.hook';
import { StandingNote } from './standing-note';

/** The customer of an order or appointment, with buttons to call them and to open the linked conversation. */
export function CustomerLinkCard({ link }: { link: CustomerLink }): ReactNode {
  const { customerId, customerName: name, customerPhone: phone, conversationId } = link;
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const openConversationId = useRoute<TabScreenProps<'Conversations'>['route']>().params?.conversationId;
  const canOpenConversation = useHasAccess('inbox') && conversationId !== openConversationId;
  const title = useLinkedCustomerTitle(link);
  const phoneLabel = usePhoneLabel(name ? phone : null);
  const note = useCustomerDocument(customerId).data?.note;
  const identity = (
    <Row gap="sm">
      <Avatar name={name} seed={customerId} />
      <Column flex>
        <Text variant="label" color={isCustomerErased(link) ? 'text' : 'primary'}>
          {title}
        </Text>
        {phoneLabel && (
          <Text variant="secondary" color="textMuted">
            {phoneLabel}
          </Text>
        )}
      </Column>
    </Row>
  );

  return (
    <Card>
      <Column gap="sm">
        <Row gap="sm">
          <Column flex>
            {isCustomerErased(link) ? (
              identity
            ) : (
              <Pressable feedback="dim" onPress={() => navigation.navigate('Customer', { customerId })}>
                {identity}
              </Pressable>
            )}
          </Column>
          {phone && (
            <IconButton
              icon="call-outline"
              variant="tinted"
              label={t('call')}
              onPress={() => openURL(`tel:${phone}`).catch(showErrorToast)}
            />
          )}
          {conversationId && canOpenConversation && (
            <IconButton
              icon="chatbubbles-outline"
              variant="tinted"
              label={t('openConversation')}
              onPress={() => navigation.navigate('Conversation', { conversationId })}
            />
          )}
        </Row>
        <StandingNote note={note} />
      </Column>
    </Card>
  );
}
