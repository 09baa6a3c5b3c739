import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  wideCard: { flexBasis: 0, padding: spacing.lg },
  figures: { alignItems: 'flex-start', paddingBottom: spacing.xs },
  wideFigures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
}));
