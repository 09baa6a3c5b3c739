import { hasAccess, type Conversation, type WithId } from '@tafaddal/domain';
import type { MenuAction } from '@/components/ui/action-menu';
import { showErrorToast, showToast } from '@/components/ui/toast.store';
import { useProjectConsentState } from '@/features/consent/hooks/ai-consent.hook';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useChannels } from '@/infrastructure/session/directory.hook';
import { useMember } from '@/infrastructure/session/session.hook';
import { useCanOpenRoute } from '@/navigation/hooks/route-access.hook';

export type ConversationOverlay = 'assignee' | 'order' | 'appointment';

export interface ConversationAction extends MenuAction {
  isMenuOnly?: boolean;
  /** A shorter `label` for the action's chip. */
  chipLabel?: string;
}

/** Why the assistant cannot take the conversation, and who can change that. */
function useAssistantOffReason(channelId: string): string | undefined {
  const { t } = useTranslation('conversations', { keyPrefix: 'assistantOff' });
  const member = useMember();
  const hasConsent = useProjectConsentState() === 'granted';
  const channel = useChannels().data?.find(({ id }) => id === channelId);
  if (!hasConsent) return t(hasAccess(member, 'owner') ? 'noConsent' : 'noConsentAskOwner');
  if (channel?.assistantEnabled !== false) return undefined;
  return t(hasAccess(member, 'settings') ? 'channelOff' : 'channelOffAskOwner');
}

/** The actions that the conversation's status and the member's permissions allow. */
export function useConversationActions(
  { id: conversationId, status, assigneeId, channelId, isBlocked, draftId }: WithId<Conversation>,
  lastSeenSequence: number,
  openOverlay: (overlay: ConversationOverlay) => void,
): ConversationAction[] {
  const { t } = useTranslation('conversations', { keyPrefix: 'actions' });
  const takeOver = useOperation('takeOverConversation', { onError: showErrorToast });
  const returnToAssistant = useOperation('returnConversationToAssistant', {
    onSuccess: () => showToast({ message: t('returnedToAssistant') }),
    onError: showErrorToast,
  });
  const close = useOperation('closeConversation', { onError: showErrorToast });
  const assistantOffReason = useAssistantOffReason(channelId);
  const canCreateOrder = useCanOpenRoute('Orders');
  const canCreateAppointment = useCanOpenRoute('Calendar');
  const isAssignedToMember = useMember().id === assigneeId && status === 'assigned';
  // The draft's card offers the same action.
  const hasDraft = Boolean(draftId);
  const disabled = takeOver.isPending || returnToAssistant.isPending || close.isPending;

  const actions: (ConversationAction | false)[] = [
    !isAssignedToMember && {
      label: t(status === 'closed' ? 'reopen' : 'takeOver'),
      icon: 'hand-left-outline',
      isMenuOnly: status === 'assigned',
      disabled,
      onPress: () => takeOver.mutate({ conversationId }),
    },
    { label: t('assign'), icon: 'person-add-outline', isMenuOnly: true, onPress: () => openOverlay('assignee') },
    canCreateOrder && {
      label: t('createOrder'),
      icon: 'bag-add-outline',
      isMenuOnly: hasDraft,
      onPress: () => openOverlay('order'),
    },
    canCreateAppointment && {
      label: t('createAppointment'),
      icon: 'calendar-outline',
      isMenuOnly: hasDraft,
      onPress: () => openOverlay('appointment'),
    },
    status !== 'closed' && {
      label: t('closeConversation'),
      chipLabel: t('close'),
      icon: 'checkmark',
      disabled,
      onPress: () => close.mutate({ conversationId, lastSeenSequence }),
    },
    status === 'assigned' && {
      label: t('returnToAssistant'),
      icon: 'sparkles-outline',
      description: assistantOffReason,
      disabled,
      onPress: () =>
        assistantOffReason
          ? showToast({ message: assistantOffReason, tone: 'assistant' })
          : returnToAssistant.mutate({ conversationId }),
    },
  ];
  return isBlocked ? [] : actions.filter((action) => action !== false);
}
