import arabicRegular from '@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-arabic-400-normal.woff2';
import arabicSemibold from '@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-arabic-600-normal.woff2';
import latinRegular from '@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-latin-400-normal.woff2';
import latinSemibold from '@fontsource/ibm-plex-sans-arabic/files/ibm-plex-sans-arabic-latin-600-normal.woff2';
import { ICON_FONT } from './icon-font';
import { FONT_NAMES } from './theme';

// The faces of one family form a composite font, in which the browser tries the last one first.
const FONT_FACES = [
  [FONT_NAMES.regular, latinRegular, 'swap'],
  [FONT_NAMES.regular, arabicRegular, 'swap'],
  [FONT_NAMES.semibold, latinSemibold, 'swap'],
  [FONT_NAMES.semibold, arabicSemibold, 'swap'],
  [FONT_NAMES.icons, ICON_FONT, 'block'],
] as const;

/** Resolves at once, because a browser swaps the fonts in. */
export async function loadFonts(): Promise<void> {
  for (const [family, url, display] of FONT_FACES) {
    const face = new FontFace(family, `url("${url}")`, { display });
    document.fonts.add(face);
    // After a failed download the fallback font stays.
    face.load().catch(() => undefined);
  }
}
