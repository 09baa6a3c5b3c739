import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing }) => ({
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, backgroundColor: colors.surface },
}));
