import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  option: {
    flex: 1,
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
