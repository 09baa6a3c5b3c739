import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Theme } from './theme';

/** Themes what the platform draws: the window background, the keyboard and the pickers. */
export function applySystemTheme(theme: Theme, followsSystem: boolean): void {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : theme.colorScheme);
  void setBackgroundColorAsync(theme.colors.background);
}
