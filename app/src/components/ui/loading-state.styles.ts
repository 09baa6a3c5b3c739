import { Platform } from 'react-native';
import { createStyles } from '../../theme/create-styles';

export const useStyles = createStyles(({ colors, spacing, radius }) => ({
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  // A browser would keep animating the spinner while it is scrolled out of view, which slows every frame.
  nextPage: {
    height: 52,
    justifyContent: 'center',
    ...Platform.select<object>({ web: { contentVisibility: 'auto' } }),
  },
  skeleton: { flexShrink: 1, overflow: 'hidden' },
  avatar: { width: 44, height: 44, borderRadius: radius.pill, backgroundColor: colors.pressed },
  line: { width: '75%', height: 10, borderRadius: radius.pill, backgroundColor: colors.hover },
  titleLine: { width: '40%', backgroundColor: colors.pressed },
}));
