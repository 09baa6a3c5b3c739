import { OperationError, type ErrorReason } from '@tafaddal/domain';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { i18n } from '@/infrastructure/i18n/i18n';
import { discardSend } from './send-queue.store';

/** A member without `inbox` has no sends, so `permission_denied` means that the conversation left their scope. */
export function getSendFailureText(reason: ErrorReason): string {
  if (reason === 'permission_denied') return i18n.t('conversations:refusedSend.reason');
  return getErrorMessage(new OperationError(reason, 'The send was not stored'));
}

export async function confirmDiscardSends(messageIds: string[]): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: i18n.t('conversations:messages.discardTitle'),
    confirmLabel: i18n.t('actions.delete'),
    isDestructive: true,
  });
  if (isConfirmed) messageIds.forEach(discardSend);
}
