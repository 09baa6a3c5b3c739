import { createStyles } from '../../theme/create-styles';

export const useStyles = createStyles(() => ({
  icon: { flexShrink: 0, textAlign: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
}));
