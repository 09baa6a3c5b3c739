import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, sizes }) => ({
  // The browser draws the outline on keyboard focus only.
  base: { minHeight: sizes.touchTarget, outlineColor: colors.primary },
  highlightHovered: { backgroundColor: colors.hover },
  highlightPressed: { backgroundColor: colors.pressed },
  dimHovered: { opacity: 0.92 },
  dimPressed: { opacity: 0.7 },
}));
