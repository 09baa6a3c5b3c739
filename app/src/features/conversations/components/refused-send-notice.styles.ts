import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ spacing }) => ({ text: { marginTop: spacing.sm } }));
