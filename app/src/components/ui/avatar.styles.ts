import { createStyles, createStyleVariants } from '@/theme/create-styles';

export const useStyles = createStyles(({ colors, radius }) => ({
  // The border separates the circle from a selected or overdue row of the same tint.
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.background,
    borderRadius: radius.pill,
  },
  channelMark: {
    position: 'absolute',
    bottom: -4,
    end: -4,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
}));

export const getCircleStyle = createStyleVariants((size: number, backgroundColor: string) => ({
  width: size,
  height: size,
  backgroundColor,
}));

export const getInitialStyle = createStyleVariants((size: number) => ({
  fontSize: Math.max(12, size * 0.38),
  lineHeight: size * 0.7,
}));
