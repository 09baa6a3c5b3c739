import { use, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast.store';
import { useDismissFailuresAction } from '@/features/conversations/hooks/delivery-failures.hook';
import { SeenSequenceContext } from '@/features/conversations/hooks/seen-sequence.hook';
import { confirmDiscardSends, getSendFailureText } from '@/features/conversations/services/failed-sends';
import { retrySend } from '@/features/conversations/services/send-queue.store';
import type { TimelineEntry } from '@/features/conversations/services/timeline';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStyles } from './message.styles';

/** Explains a failure to reach the server (`send` is set) or the customer, and offers Retry. */
export function MessageFailure({ message, send }: Pick<TimelineEntry, 'message' | 'send'>): ReactNode {
  const { t } = useTranslation(['conversations', 'common']);
  const styles = useStyles();
  const sendMessage = useOperation('sendMessage', { onError: showErrorToast });
  const lastSeenSequence = use(SeenSequenceContext);
  const { id: messageId, conversationId, text } = message;
  const dismissAction = useDismissFailuresAction(conversationId, (id) => id === messageId);
  const explanation = send?.failureReason
    ? getSendFailureText(send.failureReason)
    : t(`failureCodes.${message.failureCode ?? 'rejected'}`);

  function retryMessage(): void {
    if (send) return retrySend(messageId);
    const attachmentIds = message.attachments.map(({ id }) => id);
    sendMessage.mutate({ conversationId, messageId, text, attachmentIds, lastSeenSequence });
  }

  return (
    <>
      <Text variant="caption" color="danger" align="end" style={styles.caption}>
        {explanation}
      </Text>
      <Row wrap justify="flex-end">
        {message.sender === 'employee' && !message.remindedAppointmentId && (
          <Button
            variant="text"
            size="compact"
            icon="refresh"
            label={t('messages.retry')}
            isLoading={sendMessage.isPending}
            onPress={retryMessage}
          />
        )}
        {dismissAction && <Button variant="text" size="compact" {...dismissAction} />}
        {send && (
          <Button
            variant="dangerText"
            size="compact"
            label={t('common:actions.delete')}
            onPress={() => confirmDiscardSends([messageId])}
          />
        )}
      </Row>
    </>
  );
}
