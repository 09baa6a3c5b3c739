import { createStyles, createStyleVariants } from '@/theme/create-styles';

export const useStyles = createStyles(({ spacing, radius }) => ({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
  count: { minWidth: 20, paddingHorizontal: spacing.xs, paddingVertical: 1, borderRadius: radius.pill },
}));

export const getBackgroundStyle = createStyleVariants((backgroundColor: string) => ({ backgroundColor }));
