import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  target: { position: 'absolute', padding: 1, borderRadius: radius.control },
  block: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderStartWidth: sizes.selectionBar,
    borderRadius: 6,
  },
  narrowBlock: { paddingHorizontal: 1, borderStartWidth: 2, borderRadius: spacing.xs },
  selected: { boxShadow: `0 0 0 2px ${colors.primary}` },
  cancelled: { textDecorationLine: 'line-through' },
}));
