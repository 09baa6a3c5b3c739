import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.card, backgroundColor: colors.surface },
  target: { flexGrow: 1, flexShrink: 1, padding: spacing.xs, borderRadius: radius.card },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.primary },
}));
