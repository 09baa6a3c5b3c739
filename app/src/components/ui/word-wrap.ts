import { Platform, useWindowDimensions, type ViewStyle } from 'react-native';

const MAX_FONT_SCALE = 2;

/**
 * The style of a flexible column in a row that wraps, which then happens before large text breaks a word. A browser
 * reports no font scale, but measures the longest word. A phone needs `minWidth`, the width at a font scale of 1.
 */
export function useWrappingColumnStyle(minWidth: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return {
    maxWidth: '100%',
    minWidth: Platform.select<ViewStyle['minWidth']>({
      web: 'auto',
      default: minWidth * Math.min(fontScale, MAX_FONT_SCALE),
    }),
  };
}

/** A `numberOfLines` for `text`. A single word could only wrap in its middle, so it is truncated instead. */
export function getLineLimit(text: string, lineCount: number): number {
  return text.includes(' ') ? lineCount : 1;
}
