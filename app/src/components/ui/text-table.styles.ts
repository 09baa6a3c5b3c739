import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  table: { overflow: 'hidden', borderWidth: 1, borderRadius: radius.card, borderColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  headerRow: { backgroundColor: colors.surface },
  bodyRow: { borderTopWidth: 1, borderColor: colors.border },
  firstCell: { flex: 2 },
  cell: { flex: 1 },
}));
