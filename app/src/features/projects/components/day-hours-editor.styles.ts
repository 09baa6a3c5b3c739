import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ spacing }) => ({
  // Cancels the sheet's padding, so that two time fields and a button fit a width of 360.
  day: { marginHorizontal: -spacing.lg },
  shifts: { paddingStart: spacing.lg, paddingEnd: spacing.md, paddingBottom: spacing.sm },
}));
