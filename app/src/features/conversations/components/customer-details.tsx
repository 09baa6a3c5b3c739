import { hasProvider } from '@tafaddal/domain';
import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast.store';
import { CustomerAppointments } from '@/features/appointments/components/customer-appointments';
import { BlockedBadge } from '@/features/customers/components/blocked-badge';
import { CustomerSheet } from '@/features/customers/components/customer-sheet';
import { EraseCustomerButton } from '@/features/customers/components/erase-customer-button';
import { MergePicker, MergeSheet } from '@/features/customers/components/merge-sheet';
import { PhoneHolderNotice } from '@/features/customers/components/phone-holder-notice';
import { StandingNote } from '@/features/customers/components/standing-note';
import { useBlockingAction } from '@/features/customers/hooks/customer-blocking.hook';
import { useCustomerTitle, usePhoneLabel } from '@/features/customers/hooks/customer-labels.hook';
import { useCustomerDocument } from '@/features/customers/hooks/customer.hook';
import type { CustomerSummary } from '@/features/customers/services/customer-summary';
import { CustomerOrders } from '@/features/orders/components/customer-orders';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useHasAccess } from '@/infrastructure/session/session.hook';
import { useCanOpenRoute } from '@/navigation/hooks/route-access.hook';
import { CustomerConversations } from './customer-conversations';

interface CustomerDetailsProps {
  summary: CustomerSummary;
  /** The conversation beside which the details are shown. */
  openConversationId?: string;
}

/** A customer, with the conversations and records that the member may read. */
export function CustomerDetails({ summary, openConversationId }: CustomerDetailsProps): ReactNode {
  const { t } = useTranslation('customers');
  const { formatDate } = useProjectFormatters();
  const customer = { ...summary, ...useCustomerDocument(summary.id).data };
  const { id: customerId, name, phone, note, blocked, firstSeenAt, channelKind } = customer;
  const title = useCustomerTitle(customer);
  const phoneLabel = usePhoneLabel(name ? phone : null);
  const hasInbox = useHasAccess('inbox');
  const canReadOrders = useCanOpenRoute('Orders');
  const canReadAppointments = useCanOpenRoute('Calendar');
  const blockingAction = useBlockingAction(customer);
  const [editedField, setEditedField] = useState<'name' | 'note' | null>(null);
  const [isMerging, setIsMerging] = useState(false);
  const [phoneHolder, setPhoneHolder] = useState<CustomerSummary | null>(null);
  // The number that a web visitor types is stored even if another customer has it.
  const isVisitor = channelKind !== undefined && !hasProvider(channelKind);
  const closeMergeSheet = (): void => setPhoneHolder(null);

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
        {firstSeenAt && (
          <Text variant="secondary" color="textMuted">
            {t('firstSeen', { date: formatDate(firstSeenAt) })}
          </Text>
        )}
        {blocked && <BlockedBadge />}
        <Row gap="sm" wrap justify="center">
          {phone && (
            <Chip icon="call-outline" label={t('call')} onPress={() => openURL(`tel:${phone}`).catch(showErrorToast)} />
          )}
          <Chip icon="create-outline" label={t('editCustomer')} onPress={() => setEditedField('name')} />
          {!note && <Chip icon="bookmark-outline" label={t('note')} onPress={() => setEditedField('note')} />}
        </Row>
      </Column>
      {isVisitor && phone && <PhoneHolderNotice phone={phone} customerId={customerId} onAccept={setPhoneHolder} />}
      <StandingNote note={note} onPress={() => setEditedField('note')} />
      {hasInbox && <CustomerConversations customer={customer} openConversationId={openConversationId} />}
      {canReadOrders && <CustomerOrders customerId={customerId} />}
      {canReadAppointments && <CustomerAppointments customerId={customerId} />}
      <Divider />
      <Column>
        <Button variant="text" icon="git-merge-outline" label={t('merge.action')} onPress={() => setIsMerging(true)} />
        {hasInbox && <Button {...blockingAction} variant={blocked ? 'text' : 'dangerText'} icon="ban-outline" />}
        <EraseCustomerButton customerId={customerId} title={title} phoneLabel={phoneLabel} />
      </Column>
      {editedField && (
        <CustomerSheet customer={customer} focusedField={editedField} onClose={() => setEditedField(null)} />
      )}
      {phoneHolder && (
        <MergeSheet customer={customer} duplicate={phoneHolder} onMerged={closeMergeSheet} onClose={closeMergeSheet} />
      )}
      {isMerging && <MergePicker customer={customer} onClose={() => setIsMerging(false)} />}
    </Column>
  );
}
