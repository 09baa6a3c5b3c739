import { getGrantChanges, getRevision, hasImpact, isolateText, type Grant, type MemberImpact } from '@tafaddal/domain';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { showToast } from '@/components/ui/toast.store';
import { useOperation } from '@/infrastructure/api/operation.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { ImpactSummary } from '../components/impact-summary';
import type { NamedMember } from '../services/team-list';

/** Returns a function that resolves to false if the user cancels on seeing what the change affects. */
export function useSaveGrant(): (member: NamedMember, grant: Grant) => Promise<boolean> {
  const { t } = useTranslation(['team', 'common']);
  const { mutateAsync: getMemberImpact } = useOperation('getMemberImpact');
  const { mutateAsync: updateMember } = useOperation('updateMember');

  async function confirmImpact(member: NamedMember, grant: Grant): Promise<boolean> {
    const { removed, removesChannels } = getGrantChanges(member, grant);
    if (member.status === 'invited' || (removed.length === 0 && !removesChannels)) return true;

    const channelIds = removed.includes('inbox') ? null : grant.channelIds;
    const { conversationCount, channelNames, inviteeEmails } = await getMemberImpact({
      memberId: member.id,
      channelIds,
    });
    const impact: MemberImpact = {
      conversationCount: removesChannels ? conversationCount : 0,
      channelNames: removed.includes('settings') ? channelNames : [],
      inviteeEmails: removed.includes('team') ? inviteeEmails : [],
      // A member stays bookable whatever their permissions.
      appointmentCount: 0,
    };
    if (!hasImpact(impact)) return true;
    return requestConfirmation({
      title: t('reduce.title', { name: isolateText(member.name) }),
      details: <ImpactSummary impact={impact} />,
      confirmLabel: t('common:actions.confirm'),
      isDestructive: true,
    });
  }

  return async (member, grant) => {
    if (!(await confirmImpact(member, grant))) return false;
    await updateMember({ memberId: member.id, expectedRevision: getRevision(member), ...grant });
    showToast({ message: t('form.saved') });
    return true;
  };
}
