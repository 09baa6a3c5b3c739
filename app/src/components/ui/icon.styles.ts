import { createStyles, createStyleVariants } from '@/theme/create-styles';
import { FONT_NAMES } from '@/theme/theme';

export const useStyles = createStyles(() => ({
  icon: { flexShrink: 0, textAlign: 'center', fontFamily: FONT_NAMES.icons, userSelect: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
}));

export const getGlyphStyle = createStyleVariants((size: number, color: string) => ({
  width: size,
  height: size,
  fontSize: size,
  lineHeight: size,
  color,
}));
