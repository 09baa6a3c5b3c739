import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { loadAsync } from 'expo-font';
import { ICON_FONT } from './icon-font';
import { FONT_NAMES } from './theme';

/** Resolves when text may render. Native text is measured once, so it waits for the fonts. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_NAMES.regular]: IBMPlexSansArabic_400Regular,
    [FONT_NAMES.semibold]: IBMPlexSansArabic_600SemiBold,
    [FONT_NAMES.icons]: ICON_FONT,
  });
}
