import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/notice';
import { isolateText } from '../../../infrastructure/i18n/direction';
import { useInvitations } from '../hooks/invitations.hook';

/** A banner that is shown while the user has open invitations. */
export function InvitationNotice(): ReactNode {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const { data: invitations = [] } = useInvitations();
  const [newestInvitation] = invitations;
  if (!newestInvitation) return null;
  return (
    <Notice
      variant="banner"
      tone="primary"
      icon="mail-unread-outline"
      message={t('invitations.notice', {
        count: invitations.length,
        projectName: isolateText(newestInvitation.projectName),
      })}
      action={{ label: t('invitations.view'), onPress: () => navigation.navigate('Invitations') }}
    />
  );
}
