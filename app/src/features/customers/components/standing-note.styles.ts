import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, radius, spacing }) => ({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  card: { padding: spacing.md, borderRadius: radius.control, backgroundColor: colors.noteTint },
  banner: { paddingHorizontal: spacing.lg, backgroundColor: colors.noteTint },
  text: { flexShrink: 1 },
  line: { gap: spacing.xs },
}));
