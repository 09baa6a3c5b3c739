import { getGrant, getRevision, isolateText } from '@tafaddal/domain';
import type { MenuAction } from '@/components/ui/action-menu';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { showErrorToast, showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { isolateLtr } from '@/infrastructure/i18n/direction';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useHasAccess } from '@/infrastructure/session/session.hook';
import { ImpactSummary } from '../components/impact-summary';
import type { NamedMember } from '../services/team-list';
import { useSendInvitation } from './send-invitation.hook';

interface SheetOpeners {
  onEdit: (member: NamedMember) => void;
  onTransfer: (member: NamedMember) => void;
}

interface MemberActions {
  /** What the user may do to a member or an invitation that they can manage. */
  getActions: (member: NamedMember) => MenuAction[];
  hasPendingAction: (member: NamedMember) => boolean;
}

export function useMemberActions({ onEdit, onTransfer }: SheetOpeners): MemberActions {
  const { t } = useTranslation(['team', 'common']);
  const isOwner = useHasAccess('owner');
  const resending = useSendInvitation();
  const revocation = useOperation('revokeInvitation');
  const impactRequest = useOperation('getMemberImpact');
  const removal = useOperation('removeMember');

  async function resendInvitation(invitation: NamedMember): Promise<void> {
    await resending.mutateAsync({
      email: invitation.invitedEmail,
      expectedRevision: getRevision(invitation),
      ...getGrant(invitation),
    });
  }

  async function revokeInvitation(invitation: NamedMember): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('revoke.title'),
      message: t('revoke.message', { email: isolateLtr(invitation.invitedEmail) }),
      confirmLabel: t('revoke.action'),
      cancelLabel: t('revoke.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revocation.mutateAsync({ memberId: invitation.id, expectedRevision: getRevision(invitation) });
    showToast({ message: t('revoke.done') });
  }

  async function removeMember(member: NamedMember): Promise<void> {
    const name = isolateText(member.name);
    const impact = await impactRequest.mutateAsync({ memberId: member.id });
    const isConfirmed = await requestConfirmation({
      title: t('remove.title', { name }),
      message: t('remove.message'),
      details: <ImpactSummary impact={impact} />,
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removal.mutateAsync({ memberId: member.id, expectedRevision: getRevision(member) });
    showToast({ message: t('remove.done', { name }) });
  }

  function getActions(member: NamedMember): MenuAction[] {
    const bindAction = (action: typeof removeMember) => () => void action(member).catch(showErrorToast);
    const editAction: MenuAction = {
      label: t('form.editTitle'),
      icon: 'options-outline',
      onPress: () => onEdit(member),
    };
    if (member.status === 'invited') {
      return [
        editAction,
        { label: t('resend'), icon: 'mail-outline', onPress: bindAction(resendInvitation) },
        {
          label: t('revoke.action'),
          icon: 'close-circle-outline',
          isDestructive: true,
          onPress: bindAction(revokeInvitation),
        },
      ];
    }
    if (!isOwner) return [editAction];
    return [
      editAction,
      { label: t('transfer.action'), icon: 'key-outline', onPress: () => onTransfer(member) },
      {
        label: t('remove.action'),
        icon: 'person-remove-outline',
        isDestructive: true,
        onPress: bindAction(removeMember),
      },
    ];
  }

  function hasPendingAction({ id, invitedEmail }: NamedMember): boolean {
    if (resending.isPending && resending.variables.email === invitedEmail) return true;
    return [revocation, impactRequest, removal].some(
      (request) => request.isPending && request.variables.memberId === id,
    );
  }

  return { getActions, hasPendingAction };
}
