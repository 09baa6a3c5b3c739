import { Platform, type DimensionValue } from 'react-native';
import { createStyles, createStyleVariants } from '@/theme/create-styles';
import { FONT_NAMES } from '@/theme/theme';

export const useStyles = createStyles(() => ({
  icon: { flexShrink: 0, textAlign: 'center', fontFamily: FONT_NAMES.icons, userSelect: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
}));

// A browser's text size setting also enlarges a glyph, which would overflow a box of `size` pixels.
const BOX_SIZE = Platform.select({ web: '1em' as DimensionValue });

export const getGlyphStyle = createStyleVariants((size: number, color: string) => ({
  width: BOX_SIZE ?? size,
  height: BOX_SIZE ?? size,
  fontSize: size,
  lineHeight: size,
  color,
}));
