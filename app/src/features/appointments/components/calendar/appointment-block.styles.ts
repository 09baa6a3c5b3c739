import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, radius, sizes }) => ({
  target: { padding: 1, borderRadius: radius.control },
  block: {
    flexGrow: 1,
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderStartWidth: sizes.selectionBar,
    borderRadius: 6,
  },
  released: { borderWidth: 1, backgroundColor: colors.background },
  selected: { boxShadow: `0 0 0 2px ${colors.primary}` },
  cancelled: { textDecorationLine: 'line-through' },
}));
