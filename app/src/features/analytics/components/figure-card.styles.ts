import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  wideCard: { flexBasis: 0, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
}));
