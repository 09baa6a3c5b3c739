import { createStyles } from '@/theme/create-styles';

export const ACTION_WIDTH = 96;

export const useStyles = createStyles(({ colors, spacing }) => ({
  row: { overflow: 'hidden' },
  actions: { position: 'absolute', top: 0, bottom: 0, end: 0, flexDirection: 'row-reverse' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: spacing.xs },
  content: { backgroundColor: colors.background },
}));
