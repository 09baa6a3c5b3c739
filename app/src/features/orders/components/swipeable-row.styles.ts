import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing }) => ({
  actions: { flexDirection: 'row-reverse' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs, padding: spacing.xs },
  content: { backgroundColor: colors.background },
}));
