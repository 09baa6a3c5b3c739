import { createStyles } from '../../theme/create-styles';

export const useStyles = createStyles(({ colors, radius }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  channelMark: {
    position: 'absolute',
    bottom: -3,
    end: -3,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
}));
