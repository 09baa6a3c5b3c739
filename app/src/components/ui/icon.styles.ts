import Ionicons from '@expo/vector-icons/Ionicons';
import { createStyles, createStyleVariants } from '@/theme/create-styles';

export const useStyles = createStyles(() => ({
  icon: { flexShrink: 0, textAlign: 'center', fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
}));

export const getGlyphStyle = createStyleVariants((size: number, color: string) => ({
  width: size,
  height: size,
  fontSize: size,
  lineHeight: size,
  color,
}));
