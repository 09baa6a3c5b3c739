import type { ReactNode } from 'react';
import type { StackScreenProps } from '../../../navigation/routes';
import { useIsWideLayout } from '../../../theme/use-is-wide-layout.hook';
import { Profile } from '../components/profile';
import { SettingsMenu } from '../components/settings-menu';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactNode {
  // SettingsLayout already shows the menu on a wide screen.
  if (useIsWideLayout()) return <Profile />;
  return <SettingsMenu onSelect={(routeName) => navigation.navigate(routeName)} onBack={navigation.goBack} />;
}
