import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, radius }) => ({
  bubble: { borderRadius: radius.card, backgroundColor: colors.assistantTint },
}));
