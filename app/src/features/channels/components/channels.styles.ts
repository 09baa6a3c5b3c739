import { createStyles } from '@/theme/create-styles';

const STEP_MARKER_SIZE = 28;
const TILE_SIZE = 40;

export const useStyles = createStyles(({ colors, radius }) => ({
  stepMarker: {
    minWidth: STEP_MARKER_SIZE,
    minHeight: STEP_MARKER_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  stepLine: { flex: 1, width: 2, backgroundColor: colors.border },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.card, backgroundColor: colors.surface },
}));
