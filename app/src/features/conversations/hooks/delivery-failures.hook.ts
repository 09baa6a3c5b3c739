import { getUnresolvedFailureIds, LIMITS } from '@tafaddal/domain';
import type { ButtonAction } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useConversation } from './conversation.hook';

/** The button that dismisses the conversation's unresolved failures that match `isSelected`. Null if there is none. */
export function useDismissFailuresAction(
  conversationId: string,
  isSelected: (messageId: string) => boolean,
): ButtonAction | null {
  const { t } = useTranslation('conversations');
  const { data: conversation } = useConversation(conversationId);
  const { mutate, isPending } = useOperation('dismissDeliveryFailures', { onError: showErrorToast });
  const unresolvedIds = conversation ? getUnresolvedFailureIds(conversation) : [];
  const messageIds = unresolvedIds.filter(isSelected).slice(0, LIMITS.failuresPerDismissal);
  if (messageIds.length === 0) return null;
  return { label: t('failures.dismiss'), isLoading: isPending, onPress: () => mutate({ conversationId, messageIds }) };
}
