import { OperationError } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast.store';
import { discardSend, retrySend } from '@/features/conversations/services/send-queue.store';
import type { TimelineEntry } from '@/features/conversations/services/timeline';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useStyles } from './message.styles';

/** Explains a failure to reach the server (`send` is set) or the customer, and offers Retry. */
export function MessageFailure({ message, send }: Pick<TimelineEntry, 'message' | 'send'>): ReactNode {
  const { t } = useTranslation(['conversations', 'common']);
  const styles = useStyles();
  const sendMessage = useOperation('sendMessage', { onError: showErrorToast });
  const { id: messageId, conversationId, text } = message;
  const explanation = send?.failureReason
    ? getErrorMessage(new OperationError(send.failureReason, `messageId=${messageId} was not stored`))
    : t(`failureCodes.${message.failureCode ?? 'rejected'}`);

  function retryMessage(): void {
    if (send) return retrySend(messageId);
    sendMessage.mutate({ conversationId, messageId, text, attachmentIds: message.attachments.map(({ id }) => id) });
  }

  async function discardMessage(): Promise<void> {
    const options = {
      title: t('messages.discardTitle'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    };
    if (await requestConfirmation(options)) discardSend(messageId);
  }

  return (
    <>
      <Text variant="caption" color="danger" align="end" style={styles.caption}>
        {explanation}
      </Text>
      {message.sender === 'employee' && (
        <Row wrap justify="flex-end">
          <Button
            variant="text"
            size="compact"
            icon="refresh"
            label={t('messages.retry')}
            isLoading={sendMessage.isPending}
            onPress={retryMessage}
          />
          {send && (
            <Button variant="dangerText" size="compact" label={t('common:actions.delete')} onPress={discardMessage} />
          )}
        </Row>
      )}
    </>
  );
}
