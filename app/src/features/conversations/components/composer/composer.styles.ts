import { Platform } from 'react-native';
import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, fonts, sizes, spacing }) => ({
  footer: { borderTopWidth: 1, borderColor: colors.border },
  actions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  composer: { gap: spacing.sm, paddingStart: spacing.xs, paddingEnd: spacing.md, paddingBottom: spacing.md },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 140,
    marginEnd: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.regular,
    // Safari on iOS zooms the page when an input with a smaller font size is focused.
    fontSize: 16,
    lineHeight: 24,
    outlineColor: colors.primary,
    // A native multiline input grows with its text by default.
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
  },
  noteInput: {
    marginStart: spacing.md,
    borderStyle: 'dashed',
    borderColor: colors.note,
    backgroundColor: colors.noteTint,
    outlineColor: colors.note,
  },
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
  rtl: { textAlign: 'right', writingDirection: 'rtl' },
  inset: { paddingStart: spacing.md },
}));
