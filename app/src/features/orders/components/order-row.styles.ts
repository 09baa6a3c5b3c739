import { createStyles } from '@/theme/create-styles';

const SHORTCUT_WIDTH = 144;

export const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  tableHeader: {
    paddingVertical: spacing.sm,
    paddingStart: spacing.lg,
    // A row's padding, shortcut and menu button.
    paddingEnd: spacing.lg + SHORTCUT_WIDTH + spacing.xs + sizes.touchTarget + spacing.md,
    backgroundColor: colors.surface,
  },
  order: { flex: 4 },
  items: { flex: 5 },
  due: { flex: 4 },
  total: { flex: 3 },
  status: { width: 96, alignItems: 'flex-start' },
  // A fixed width aligns the columns of rows with and without a button.
  shortcut: { width: SHORTCUT_WIDTH },
}));
