import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ spacing }) => ({
  groupTitle: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
}));
