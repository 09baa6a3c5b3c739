import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  track: { height: spacing.sm, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.assistantTint },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.assistant },
}));
