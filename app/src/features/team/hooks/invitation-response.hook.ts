import { getGrant, isolateText, type InvitationSummary } from '@tafaddal/domain';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { showErrorToast, showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { openProject } from '@/infrastructure/session/project-selection.store';

interface InvitationResponse {
  acceptInvitation: () => void;
  declineInvitation: () => Promise<void>;
  isAccepting: boolean;
  isDeclining: boolean;
}

/** `onSettled` also runs after a refusal, since the invitation may have been changed or revoked meanwhile. */
export function useInvitationResponse(invitation: InvitationSummary, onSettled: () => unknown): InvitationResponse {
  const { t } = useTranslation('team');
  const { projectId } = invitation;
  const projectName = isolateText(invitation.projectName);
  const acceptance = useOperation('acceptInvitation', {
    onSuccess() {
      openProject(projectId);
      showToast({ message: t('invitations.accepted', { projectName }) });
    },
    onError: showErrorToast,
    onSettled: () => onSettled(),
  });
  const refusal = useOperation('declineInvitation', { onError: showErrorToast, onSettled: () => onSettled() });

  async function declineInvitation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('invitations.declineTitle', { projectName }),
      message: t('invitations.declineMessage'),
      confirmLabel: t('invitations.decline'),
      isDestructive: true,
    });
    if (isConfirmed) refusal.mutate({ projectId });
  }

  return {
    acceptInvitation: () => acceptance.mutate({ projectId, expectedGrant: getGrant(invitation) }),
    declineInvitation,
    isAccepting: acceptance.isPending,
    isDeclining: refusal.isPending,
  };
}
