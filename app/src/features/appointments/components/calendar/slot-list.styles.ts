import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  row: { borderBottomWidth: 1, borderColor: colors.border },
  time: { minWidth: 64, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  blocks: { paddingVertical: 2 },
  block: { flexBasis: 132, flexGrow: 1, minWidth: 0 },
  freeCell: { width: sizes.touchTarget, minHeight: sizes.touchTarget },
}));
