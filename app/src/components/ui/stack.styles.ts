import type { ViewStyle } from 'react-native';
import { createStyleVariants } from '@/theme/create-styles';

export const getAlignmentStyle = createStyleVariants(
  (
    flexDirection: ViewStyle['flexDirection'],
    alignItems: ViewStyle['alignItems'],
    justifyContent: ViewStyle['justifyContent'],
  ) => ({ flexDirection, alignItems, justifyContent }),
);

export const getSizingStyle = createStyleVariants((gap?: number, padding?: number, flex?: boolean, wrap?: boolean) => ({
  gap,
  padding,
  flex: flex ? 1 : undefined,
  flexWrap: wrap ? 'wrap' : undefined,
}));
