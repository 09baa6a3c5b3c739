import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  wideToolbar: { gap: spacing.lg, paddingEnd: spacing.lg },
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
