import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useAppearanceStore } from './appearance.store';
import { applySystemTheme } from './apply-system-theme';
import { THEMES } from './theme';
import { ThemeContext } from './theme.hook';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemColorScheme = useColorScheme();
  const followsSystem = appearance === 'system';
  const theme = (followsSystem ? systemColorScheme : appearance) === 'dark' ? THEMES.dark : THEMES.light;

  useEffect(() => applySystemTheme(theme, followsSystem), [theme, followsSystem]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
