import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  skeleton: { flexShrink: 1, overflow: 'hidden' },
  avatar: { width: 44, height: 44, borderRadius: radius.pill, backgroundColor: colors.pressed },
  line: { width: '75%', height: 10, borderRadius: radius.pill, backgroundColor: colors.hover },
  titleLine: { width: '40%', backgroundColor: colors.pressed },
}));
