import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  entry: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  note: {
    width: '100%',
    maxWidth: 520,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.note,
    borderRadius: radius.control,
    backgroundColor: colors.noteTint,
  },
}));
