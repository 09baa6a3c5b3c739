import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  wideToolbar: { flexDirection: 'row', gap: spacing.lg },
  wideNavigation: { width: sizes.form },
  // ChipRow extends through its parent's padding, where it would otherwise scroll over the view control.
  filters: {
    flex: 1,
    overflow: 'hidden',
    marginEnd: -spacing.lg,
    paddingStart: spacing.sm,
    paddingEnd: spacing.lg,
  },
}));
