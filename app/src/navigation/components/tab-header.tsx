import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/ui/icon-button';
import { ScreenHeader } from '../../components/ui/screen-header';
import { ProjectDeletionNotice } from '../../features/projects/components/project-deletion-notice';
import { InvitationNotice } from '../../features/team/components/invitation-notice';
import { useTranslation } from '../../infrastructure/i18n/use-translation.hook';
import { useProject } from '../../infrastructure/session/session.hook';
import { useIsWideLayout } from '../../theme/use-is-wide-layout.hook';
import { openProjectSwitcher } from '../project-switcher.store';

/** The header of every tab: its title, the project's name (which opens the switcher) and, on a phone, Settings. */
export function TabHeader({ title, actions }: { title: string; actions?: ReactNode }): ReactNode {
  const { t } = useTranslation('navigation');
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={useProject().name}
        onSubtitlePress={openProjectSwitcher}
        actions={
          <>
            {actions}
            {!isWideLayout && (
              <IconButton
                icon="settings-outline"
                label={t('titles.Settings')}
                onPress={() => navigation.navigate('Settings')}
              />
            )}
          </>
        }
      />
      <ProjectDeletionNotice />
      <InvitationNotice />
    </>
  );
}
