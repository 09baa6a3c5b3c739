import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(() => ({
  // A fixed width aligns the totals of rows with and without a button.
  shortcut: { width: 150 },
}));
