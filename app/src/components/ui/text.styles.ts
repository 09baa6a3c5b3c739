import { Platform } from 'react-native';
import { createStyles, createStyleVariants } from '@/theme/create-styles';

export const useStyles = createStyles(({ typography, fonts, textAlign }) => ({
  ...typography,
  base: { flexShrink: 1, minWidth: 0 },
  flex: { flex: 1 },
  regular: { fontFamily: fonts.regular },
  semibold: { fontFamily: fonts.semibold },
  start: { textAlign: textAlign.start },
  center: { textAlign: textAlign.center, ...Platform.select({ web: { textWrapStyle: 'balance' } }) },
  end: { textAlign: textAlign.end },
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
}));

export const getColorStyle = createStyleVariants((color: string) => ({ color }));
