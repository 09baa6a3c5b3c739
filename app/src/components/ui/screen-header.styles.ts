import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 74,
    paddingStart: spacing.lg,
    paddingEnd: spacing.md,
    paddingVertical: spacing.sm,
  },
  wide: { paddingEnd: spacing.lg },
  withBackButton: { paddingStart: spacing.xs },
  divider: { borderBottomWidth: 1, borderColor: colors.border },
  leading: { marginEnd: spacing.sm },
  titles: { flexShrink: 1 },
  // Covers the titles as a sibling, because a heading inside a button loses its role.
  titleButton: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    start: -spacing.sm,
    end: -spacing.sm,
    borderRadius: radius.control,
  },
}));
