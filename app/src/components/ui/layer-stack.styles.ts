import { createStyles } from '@/theme/create-styles';

export const useStyles = createStyles(() => ({
  layer: { position: 'absolute', inset: 0 },
  covered: { pointerEvents: 'none' },
}));
