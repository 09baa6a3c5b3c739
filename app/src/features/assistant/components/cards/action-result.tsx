import { useNavigation } from '@react-navigation/native';
import { getOrderNoticeKind, type AssistantAction, type Message, type WithId } from '@tafaddal/domain';
import { useState, type ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';
import { AppointmentDetailsSheet } from '@/features/appointments/components/appointment-details-sheet';
import { TellCustomerButton } from '@/features/notices/components/tell-customer-button';
import { OrderDetailsSheet } from '@/features/orders/components/order-details-sheet';
import { getProjectDocument } from '@/infrastructure/firestore/collections';
import { useLiveDocument } from '@/infrastructure/firestore/live-query.hook';
import { doc } from '@/infrastructure/firestore/query-builder';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectScope } from '@/infrastructure/session/session.hook';

/** A confirmed message is only queued, so its delivery can still fail. */
function DeliveryResult({ conversationId, messageId }: { conversationId: string; messageId: string }): ReactNode {
  const { t } = useTranslation('assistant');
  const navigation = useNavigation();
  const conversation = getProjectDocument(useProjectScope(), 'conversations', conversationId);
  const message = useLiveDocument(doc<WithId<Message>>(conversation, 'messages', messageId));
  if (message.error?.reason === 'permission_denied') return <Notice message={t('cards.unavailable')} />;
  const state = message.data?.deliveryState ?? 'queued';
  const action = { label: t('action.open'), onPress: () => navigation.navigate('Conversation', { conversationId }) };
  if (state === 'queued' || state === 'failed') {
    return (
      <Notice
        tone={state === 'failed' ? 'danger' : 'neutral'}
        message={t(`action.delivery.${state}`)}
        action={action}
      />
    );
  }
  return <Notice tone="success" message={t('action.done.send_message')} action={action} />;
}

/** The outcome of an action in `done`, with buttons that open its record and the customer's message. */
export function ActionResult({ action: { id, kind, payload } }: { action: WithId<AssistantAction> }): ReactNode {
  const { t } = useTranslation('assistant');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  if (kind === 'send_message') return <DeliveryResult conversationId={payload.recordId} messageId={id} />;
  return (
    <>
      <Notice
        tone="success"
        message={t(`action.done.${kind}`)}
        action={{ label: t('action.open'), onPress: () => setIsOpen(true) }}
      />
      {(kind !== 'update_order' || getOrderNoticeKind(payload.after)) && (
        <TellCustomerButton record={{ id: payload.recordId, customerId: payload.customerId }} />
      )}
      {isOpen && kind === 'update_order' && <OrderDetailsSheet orderId={payload.recordId} onClose={closeSheet} />}
      {isOpen && kind !== 'update_order' && (
        <AppointmentDetailsSheet appointmentId={payload.recordId} onClose={closeSheet} />
      )}
    </>
  );
}
