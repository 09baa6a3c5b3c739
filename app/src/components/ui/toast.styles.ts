import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  container: {
    position: 'absolute',
    start: spacing.lg,
    end: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  overHeader: { top: 6 },
  belowHeader: { top: 82 },
  aboveFooter: { bottom: 80 },
  toast: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    maxWidth: sizes.sheet,
    padding: spacing.xs,
    paddingStart: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  },
  fullWidth: { flexGrow: 1 },
  followUp: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  texts: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
}));
