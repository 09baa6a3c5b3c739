import { useNavigation } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProject } from '@/infrastructure/session/session.hook';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { openProjectSwitcher } from '../project-switcher.store';

/** The notices below every tab's header. The shell provides them. */
export const TabNoticesContext = createContext<ReactNode>(null);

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
      {use(TabNoticesContext)}
    </>
  );
}
