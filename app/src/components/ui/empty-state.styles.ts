import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ spacing, sizes }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  texts: { width: '100%', maxWidth: sizes.list },
}));
