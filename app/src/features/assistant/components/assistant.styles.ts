import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  history: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.lg, padding: spacing.lg },
  welcome: { flexGrow: 1, alignSelf: 'center', justifyContent: 'center', width: '100%', maxWidth: sizes.form },
  suggestions: { columnGap: spacing.sm },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.primaryTint,
  },
  answer: { width: '100%', maxWidth: sizes.sheet },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  recordCard: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, overflow: 'hidden' },
  recordContent: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  loadingCard: { minHeight: 70, justifyContent: 'center' },
  slotLabel: { minWidth: 36 },
}));
