import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  title: { outlineStyle: 'solid', outlineWidth: 0 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
}));
