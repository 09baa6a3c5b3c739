import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  root: { flex: 1 },
  backdrop: { backgroundColor: colors.overlay },
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.background,
  },
  handle: { paddingTop: spacing.sm },
  handleIndicator: { width: 36, height: 4, borderRadius: radius.pill, backgroundColor: colors.outline },
}));
