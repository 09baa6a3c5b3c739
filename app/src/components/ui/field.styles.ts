import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, fonts, spacing, radius, sizes }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger },
  invalidFocused: { boxShadow: `0 0 0 1px ${colors.danger}` },
  disabled: { borderColor: colors.border },
  // Safari on iOS zooms the page when an input with a smaller font size is focused.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.sm,
    paddingHorizontal: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingVertical: spacing.md, lineHeight: 24, textAlignVertical: 'top' },
  // Unlike Text, an input does not mirror `left` and `right`.
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
  rtl: { textAlign: 'right', writingDirection: 'rtl' },
  search: { minHeight: sizes.touchTarget + 2, paddingEnd: 0, borderColor: colors.surface },
}));
