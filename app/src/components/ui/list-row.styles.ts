import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  row: { flexDirection: 'row' },
  divider: { borderBottomWidth: 1, borderColor: colors.border },
  hovered: { backgroundColor: colors.hover },
  selected: { backgroundColor: colors.primaryTint },
  selectionBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    width: sizes.selectionBar,
    backgroundColor: colors.primary,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    outlineOffset: -2,
  },
  disabled: { opacity: 0.5 },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingEnd: spacing.md },
}));
