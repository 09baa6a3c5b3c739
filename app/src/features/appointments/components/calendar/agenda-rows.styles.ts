import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  dayHeader: {
    paddingEnd: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  todayHeader: { backgroundColor: colors.primaryTint },
  dayButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    outlineOffset: -2,
  },
  time: { minWidth: 68 },
}));
