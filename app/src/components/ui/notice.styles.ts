import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ spacing, radius }) => ({
  notice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  inline: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radius.card },
  banner: { paddingHorizontal: spacing.lg },
  content: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 220,
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  dismissibleContent: { flexBasis: 160 },
}));
