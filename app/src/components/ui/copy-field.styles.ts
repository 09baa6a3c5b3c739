import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: 2,
    paddingStart: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  value: { paddingVertical: spacing.sm },
}));
