import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ spacing, sizes, typography }) => ({
  section: { marginBottom: spacing.sm },
  // Keeps the touch target without making the heading taller than one that has no action.
  action: { marginVertical: (typography.label.lineHeight - sizes.touchTarget) / 2 },
}));
