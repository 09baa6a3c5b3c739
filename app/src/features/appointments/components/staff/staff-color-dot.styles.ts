import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, radius }) => ({
  // The border separates the dot from a selected chip.
  dot: { width: 14, height: 14, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.background },
}));
