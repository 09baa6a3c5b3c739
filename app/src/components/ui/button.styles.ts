import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  regular: { minWidth: 104, minHeight: sizes.control, gap: spacing.sm, paddingHorizontal: spacing.xl },
  compact: { gap: spacing.xs, paddingHorizontal: spacing.md },
  flex: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  disabled: { opacity: 0.45 },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.primary },
  danger: { backgroundColor: colors.danger },
  dangerOutline: { borderWidth: 1, borderColor: colors.danger },
  text: { paddingHorizontal: spacing.md },
  dangerText: { paddingHorizontal: spacing.md },
}));
