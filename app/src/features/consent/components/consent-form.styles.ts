import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ spacing }) => ({
  introduction: { gap: spacing.sm },
  withoutHeader: { paddingTop: spacing.xl },
  // Approve and Decline have the same width, whatever the length of their labels.
  choice: { flexGrow: 1, minWidth: '45%' },
}));
