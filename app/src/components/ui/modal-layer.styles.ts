import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  container: { flex: 1, overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.overlay },
  panel: { overflow: 'hidden', backgroundColor: colors.background, boxShadow: `0 8px 32px ${colors.shadow}` },
  centerContainer: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  centerPanel: {
    width: '100%',
    maxWidth: sizes.form,
    maxHeight: '90%',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.dialog,
  },
  bottomContainer: { justifyContent: 'flex-end' },
  bottomPanel: { maxHeight: '85%', borderTopLeftRadius: radius.dialog, borderTopRightRadius: radius.dialog },
  sideContainer: { alignItems: 'flex-end' },
  sidePanel: { flex: 1, width: sizes.sheet, borderStartWidth: 1, borderColor: colors.border },
  fillContainer: { alignItems: 'stretch' },
  fillPanel: { flex: 1 },
}));
