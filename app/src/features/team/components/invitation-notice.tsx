import { useNavigation } from '@react-navigation/native';
import { isolateText } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useTheme } from '@/theme/theme.hook';
import { useInvitations } from '../hooks/invitations.hook';

/** A banner that is shown while the user has open invitations. */
export function InvitationNotice(): ReactNode {
  const { t } = useTranslation('team');
  const { spacing } = useTheme();
  const navigation = useNavigation();
  // Every tab mounts its own notice.
  const { data: invitations = [] } = useInvitations({ refetchOnMount: false });
  const [newestInvitation] = invitations;
  if (!newestInvitation) return null;
  return (
    <View style={{ marginBottom: spacing.sm }}>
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
    </View>
  );
}
