import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  panel: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.xl,
    overflow: 'hidden',
    padding: spacing.xxl,
    backgroundColor: colors.brand,
  },
  card: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.brand },
  content: { alignSelf: 'center', width: '100%', maxWidth: sizes.form },
  headline: { fontSize: 36, lineHeight: 52 },
  bubble: { maxWidth: '80%', paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radius.card },
  customerBubble: { alignSelf: 'flex-start', backgroundColor: colors.background },
  assistantBubble: { alignSelf: 'flex-end', backgroundColor: colors.assistantTint },
  markTile: { padding: spacing.xs, borderRadius: radius.card, backgroundColor: colors.brand },
  markImage: { width: 32, height: 32 },
}));
