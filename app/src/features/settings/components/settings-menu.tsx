import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useCurrentUser, useProject } from '@/infrastructure/session/session.hook';
import { openProjectSwitcher } from '@/navigation/project-switcher.store';
import { usePermittedEntries } from '../hooks/permitted-entries.hook';
import { SETTINGS_GROUPS, type SettingsRouteName } from '../settings-entries';
import { useStyles } from './settings-menu.styles';

interface SettingsMenuProps {
  /** Set when the menu is a pane beside that route's screen. */
  selectedRoute?: SettingsRouteName;
  onSelect: (routeName: SettingsRouteName) => void;
  onBack?: () => void;
}

export function SettingsMenu({ selectedRoute, onSelect, onBack }: SettingsMenuProps): ReactNode {
  const { t } = useTranslation(['settings', 'navigation']);
  const styles = useStyles();
  const user = useCurrentUser();
  const project = useProject();
  const entries = usePermittedEntries();

  const renderRow = (routeName: SettingsRouteName, leading: ReactNode): ReactNode => (
    <ListRow
      key={routeName}
      label={t(`navigation:titles.${routeName}`)}
      title={t(`navigation:titles.${routeName}`)}
      subtitle={
        routeName === 'BusinessSettings' && project.type === 'clinic'
          ? t('clinicBusinessDescription')
          : t(`descriptions.${routeName}`)
      }
      leading={leading}
      hasChevron={!selectedRoute}
      isSelected={routeName === selectedRoute}
      onPress={() => onSelect(routeName)}
    />
  );

  return (
    <Screen
      layout="fill"
      hasOfflineBanner={!selectedRoute}
      header={
        <ScreenHeader
          title={t('navigation:titles.Settings')}
          subtitle={project.name}
          onSubtitlePress={openProjectSwitcher}
          onBack={onBack}
        />
      }
    >
      <ScrollView>
        {renderRow('Profile', <Avatar name={user.displayName} seed={user.id} size={40} />)}
        {SETTINGS_GROUPS.filter((group) => entries.some((entry) => entry.group === group)).map((group) => (
          <View key={group}>
            <Text role="heading" aria-level={2} variant="secondary" color="textMuted" style={styles.groupTitle}>
              {t(`groups.${group}`)}
            </Text>
            {entries
              .filter((entry) => entry.group === group)
              .map(({ routeName, icon, tone }) => renderRow(routeName, <IconTile icon={icon} tone={tone} />))}
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}
