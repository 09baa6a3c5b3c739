import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { useAppearanceStore } from './appearance.store';
import { applySystemTheme } from './apply-system-theme';
import { FONT_NAMES, THEMES } from './theme';
import { ThemeContext } from './theme.hook';

const FONT_SOURCES = {
  [FONT_NAMES.regular]: { uri: IBMPlexSansArabic_400Regular, display: FontDisplay.SWAP },
  [FONT_NAMES.semibold]: { uri: IBMPlexSansArabic_600SemiBold, display: FontDisplay.SWAP },
  ...Ionicons.font,
};

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemColorScheme = useColorScheme();
  const followsSystem = appearance === 'system';
  const theme = (followsSystem ? systemColorScheme : appearance) === 'dark' ? THEMES.dark : THEMES.light;

  useEffect(() => applySystemTheme(theme, followsSystem), [theme, followsSystem]);

  // Native text is measured once, so it waits for the fonts. A browser swaps them in.
  if (Platform.OS !== 'web' && !areFontsLoaded && !fontError) return null;

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
