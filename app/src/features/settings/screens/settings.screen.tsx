import type { ReactNode } from 'react';
import type { StackScreenProps } from '@/navigation/routes';
import { useIsWideLayout } from '@/theme/is-wide-layout.hook';
import { Profile } from '../components/profile';
import { SettingsMenu } from '../components/settings-menu';
import { usePermittedEntries } from '../hooks/permitted-entries.hook';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactNode {
  const hasOnlyProfile = usePermittedEntries().length === 0;
  // SettingsLayout already shows the menu on a wide screen.
  if (useIsWideLayout()) return <Profile />;
  if (hasOnlyProfile) return <Profile onBack={navigation.goBack} />;
  return <SettingsMenu onSelect={(routeName) => navigation.navigate(routeName)} onBack={navigation.goBack} />;
}
