import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ spacing, radius }) => ({
  track: { height: spacing.sm, overflow: 'hidden', borderRadius: radius.pill },
  bar: { height: '100%', borderRadius: radius.pill },
}));
