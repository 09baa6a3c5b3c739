import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, sizes }) => ({
  menu: { width: sizes.list, borderEndWidth: 1, borderColor: colors.border },
}));
