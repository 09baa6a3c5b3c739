import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  overdue: { backgroundColor: colors.dangerTint },
}));
