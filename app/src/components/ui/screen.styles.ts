import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%' },
  form: { maxWidth: sizes.sheet },
  content: { maxWidth: sizes.content },
  wide: { maxWidth: sizes.wideContent },
  full: { maxWidth: '100%' },
  scrollContent: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.xl },
  headerWithButtons: { paddingEnd: spacing.lg },
  footer: { borderTopWidth: 1, borderColor: colors.border },
  footerContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  footerButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  toolbar: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
