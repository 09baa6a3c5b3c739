import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  card: { gap: spacing.sm, padding: spacing.md, borderWidth: 1, borderRadius: radius.card },
  outlined: { borderColor: colors.border, backgroundColor: colors.card },
  filled: { borderColor: colors.surface, backgroundColor: colors.surface },
  highlighted: { borderColor: colors.primary, backgroundColor: colors.card },
  group: { overflow: 'hidden', borderWidth: 1, borderRadius: radius.card },
  // Clips the divider of the last row.
  groupRows: { marginBottom: -1 },
}));
