import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  // The limit leaves the messages and the composer visible with large text or an open keyboard.
  container: { flexGrow: 0, maxHeight: '45%', backgroundColor: colors.surface },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  card: {
    maxWidth: sizes.sheet,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.assistant,
    backgroundColor: colors.card,
  },
  header: { marginEnd: -spacing.md },
}));
