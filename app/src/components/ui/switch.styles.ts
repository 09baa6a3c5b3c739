import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  target: { justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  inset: { paddingHorizontal: spacing.lg, borderBottomWidth: 1, borderColor: colors.border, outlineOffset: -2 },
  track: {
    width: 44,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    transitionDuration: '120ms',
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
    transitionDuration: '120ms',
  },
  thumbOn: { marginStart: 18 },
  disabled: { opacity: 0.4 },
}));
