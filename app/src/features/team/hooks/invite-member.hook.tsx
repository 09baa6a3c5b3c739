import { deserializeFields, EditConflictError, getRevision, type Grant, type Member } from '@tafaddal/domain';
import { requestConfirmation } from '@/components/ui/confirmation.store';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { isolateLtr } from '@/infrastructure/i18n/direction';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { getRoleName } from '../services/role-name';
import { useGrantFormatter } from './grant-formatter.hook';
import { useSendInvitation } from './send-invitation.hook';

/** Returns a function that asks before it replaces an invitation with another grant, and resolves to false if declined. */
export function useInviteMember(): (email: string, grant: Grant) => Promise<boolean> {
  const { t } = useTranslation('team');
  const projectType = useProject().type;
  const formatGrant = useGrantFormatter();
  const { mutateAsync: sendInvitation } = useSendInvitation();
  const getRoleLabel = (grant: Grant): string => t(`roles.${getRoleName(grant, projectType)}`);

  function confirmReplacement(email: string, storedGrant: Grant, grant: Grant): Promise<boolean> {
    return requestConfirmation({
      title: t('replace.title'),
      message: t('replace.message', { email: isolateLtr(email) }),
      details: (
        <Column gap="sm">
          <Notice
            icon="mail-outline"
            title={t('replace.current', { role: getRoleLabel(storedGrant) })}
            message={formatGrant(storedGrant)}
          />
          <Notice
            tone="primary"
            icon="mail-unread-outline"
            title={t('replace.next', { role: getRoleLabel(grant) })}
            message={formatGrant(grant)}
          />
        </Column>
      ),
      confirmLabel: t('replace.confirm'),
    });
  }

  async function inviteMember(email: string, grant: Grant, expectedRevision: number | null = null): Promise<boolean> {
    try {
      await sendInvitation({ email, ...grant, expectedRevision });
      return true;
    } catch (error) {
      if (!(error instanceof EditConflictError)) throw error;
      // The invitation was cancelled or answered while the dialog was open.
      if (!error.storedFields) return inviteMember(email, grant);
      const stored = deserializeFields(error.storedFields) as Pick<Member, keyof Grant | 'revision'>;
      return (await confirmReplacement(email, stored, grant)) && inviteMember(email, grant, getRevision(stored));
    }
  }

  return inviteMember;
}
