import { canReadAllCustomers, hasFullInboxScope, type Conversation } from '@tafaddal/domain';
import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast.store';
import { CustomerAppointments } from '@/features/appointments/components/customer-appointments';
import { CustomerSheet } from '@/features/customers/components/customer-sheet';
import { EraseCustomerButton } from '@/features/customers/components/erase-customer-button';
import { useCustomerTitle, usePhoneLabel } from '@/features/customers/hooks/customer-labels.hook';
import { CustomerOrders } from '@/features/orders/components/customer-orders';
import { getProjectDocument } from '@/infrastructure/firestore/collections';
import { useLiveDocument } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useMember, useProjectScope } from '@/infrastructure/session/session.hook';
import { useCanOpenRoute } from '@/navigation/hooks/route-access.hook';

/** The customer of a conversation, with the records that the member may read. */
export function CustomerDetails({ conversation }: { conversation: Conversation }): ReactNode {
  const { customerId, customerName: name, customerPhone: phone, channelKind } = conversation;
  const { t } = useTranslation('customers');
  const { formatDate } = useProjectFormatters();
  const scope = useProjectScope();
  const member = useMember();
  const canReadCustomer = canReadAllCustomers(member) || hasFullInboxScope(member);
  const { data: customer } = useLiveDocument(
    canReadCustomer ? getProjectDocument(scope, 'customers', customerId) : null,
  );
  const title = useCustomerTitle({ name, phone, channelKind });
  const phoneLabel = usePhoneLabel(name ? phone : null);
  const canReadOrders = useCanOpenRoute('Orders');
  const canReadAppointments = useCanOpenRoute('Calendar');
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Column gap="lg">
      <Column align="center" gap="xs">
        <Avatar name={name} seed={customerId} size={64} />
        <Text variant="heading" align="center" selectable>
          {title}
        </Text>
        {phoneLabel && (
          <Text color="textMuted" selectable>
            {phoneLabel}
          </Text>
        )}
        {customer && (
          <Text variant="secondary" color="textMuted">
            {t('firstSeen', { date: formatDate(customer.firstSeenAt) })}
          </Text>
        )}
        <Row gap="sm" wrap justify="center">
          {phone && (
            <Chip icon="call-outline" label={t('call')} onPress={() => openURL(`tel:${phone}`).catch(showErrorToast)} />
          )}
          <Chip icon="create-outline" label={t('editCustomer')} onPress={() => setIsEditing(true)} />
        </Row>
      </Column>
      {canReadOrders && <CustomerOrders customerId={customerId} />}
      {canReadAppointments && <CustomerAppointments customerId={customerId} />}
      <EraseCustomerButton customerId={customerId} title={title} phoneLabel={phoneLabel} />
      {isEditing && <CustomerSheet customer={{ id: customerId, name, phone }} onClose={() => setIsEditing(false)} />}
    </Column>
  );
}
