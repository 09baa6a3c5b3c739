import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, radius, sizes }) => ({
  base: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  primary: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.primaryTint },
  danger: { backgroundColor: colors.danger },
  disabled: { opacity: 0.4 },
}));
